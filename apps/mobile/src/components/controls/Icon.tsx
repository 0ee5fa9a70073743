import Ionicons from "@expo/vector-icons/Ionicons";
import type { ComponentProps } from "react";
import { StyleSheet, View } from "react-native";
import { colors, corners, tints, type ColorName, type Tone } from "../../theme";

export type IconName = ComponentProps<typeof Ionicons>["name"];

type IconProps = { name: IconName; size?: number; color?: ColorName };

export function Icon({ name, size = 20, color = "text" }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}

type IconTileProps = { name: IconName; size?: number; tone?: Tone };

/** An icon on a tinted square. */
export function IconTile({ name, size = 38, tone = "primary" }: IconTileProps) {
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: tints[tone] }]}>
      <Icon name={name} size={size / 2} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center", borderRadius: corners.input },
});
