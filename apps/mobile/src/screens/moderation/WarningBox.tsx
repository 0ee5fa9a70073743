import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import { colors, corners, spacing } from "../../theme";

/** Holds the lines that say why a card needs a supervisor's attention. */
export function WarningBox({ children }: PropsWithChildren) {
  return <View style={styles.box}>{children}</View>;
}

const styles = StyleSheet.create({
  box: {
    gap: spacing.xs,
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.sm,
    borderRadius: corners.input,
    backgroundColor: colors.warningTint,
  },
});
