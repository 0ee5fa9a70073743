import { LinearGradient } from "expo-linear-gradient";
import type { PropsWithChildren } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { colors } from "../../theme";
import { Logo } from "../controls/Logo";
import { SmallPhoto } from "../photos/StoredPhoto";

type CampCoverProps = PropsWithChildren<{
  coverKey: string | null | undefined;
  isPrivate?: boolean;
  style: StyleProp<ViewStyle>;
}>;

/** A small photo, over the placeholder that shows when there is none or it cannot load. */
export function CampCover({ coverKey, isPrivate, style, children }: CampCoverProps) {
  return (
    <View style={[styles.cover, style]}>
      <LinearGradient
        colors={[colors.primaryTint, colors.sand]}
        style={[StyleSheet.absoluteFill, styles.placeholder]}
      >
        <View style={styles.logo}>
          <Logo size={44} />
        </View>
      </LinearGradient>
      {coverKey ? <SmallPhoto storageKey={coverKey} isPrivate={isPrivate} /> : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { overflow: "hidden" },
  placeholder: { alignItems: "center", justifyContent: "center" },
  logo: { opacity: 0.45 },
});
