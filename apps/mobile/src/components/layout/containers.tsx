import type { PropsWithChildren } from "react";
import { KeyboardAvoidingView, StyleSheet, View, type ViewProps } from "react-native";
import { cardSurface, colors, spacing, type ColorName } from "../../theme";

type SpacedProps = ViewProps & { gap?: number };

export function Row({ gap = spacing.sm, style, ...rest }: SpacedProps) {
  return <View style={[styles.row, { columnGap: gap }, style]} {...rest} />;
}

export function Column({ gap = spacing.sm, style, ...rest }: SpacedProps) {
  return <View style={[{ gap }, style]} {...rest} />;
}

/** A row that wraps. */
export function Wrap({ style, ...rest }: SpacedProps) {
  return <Row style={[styles.wrap, style]} {...rest} />;
}

/** Takes the space that its siblings leave. */
export function Fill({ style, ...rest }: ViewProps) {
  return <View style={[styles.fill, style]} {...rest} />;
}

/** Fills the window, and shrinks for the keyboard, which would cover it on Android too. */
export function AboveKeyboard({ color, children }: PropsWithChildren<{ color: ColorName }>) {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors[color] }]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

/** A white card on the page. */
export function Panel({ gap = spacing.gap, style, ...rest }: SpacedProps) {
  return <View style={[styles.panel, { gap }, style]} {...rest} />;
}

export function Divider() {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  wrap: { flexWrap: "wrap" },
  fill: { flex: 1 },
  panel: { ...cardSurface, padding: spacing.gutter },
  divider: { height: 1, backgroundColor: colors.border },
});
