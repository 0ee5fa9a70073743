import { useEffect, useState, type PropsWithChildren } from "react";
import { Animated, Pressable, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, corners, spacing } from "../../theme";
import { Overlay } from "../layout/Overlay";

type BottomSheetProps = PropsWithChildren<{ onBack: () => void; onTapOutside: () => void }>;

export function BottomSheet({ onBack, onTapOutside, children }: BottomSheetProps) {
  const insets = useSafeAreaInsets();
  const [translateY] = useState(() => new Animated.Value(160));

  useEffect(() => {
    Animated.timing(translateY, { toValue: 0, duration: 200, useNativeDriver: true }).start();
  }, [translateY]);

  return (
    <Overlay color="scrim" onClose={onBack}>
      {/* Screen readers get the sheet's own Close button instead. */}
      <Pressable
        accessible={false}
        focusable={false}
        onPress={onTapOutside}
        style={[styles.outside, { minHeight: insets.top + spacing.lg }]}
      />
      <Animated.View
        style={[styles.sheet, { paddingBottom: insets.bottom, transform: [{ translateY }] }]}
      >
        {children}
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  outside: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    backgroundColor: colors.card,
    borderTopStartRadius: corners.sheet,
    borderTopEndRadius: corners.sheet,
  },
});
