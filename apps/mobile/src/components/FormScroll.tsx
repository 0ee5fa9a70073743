import { createContext, useRef, type PropsWithChildren } from "react";
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { spacing } from "../theme";

/** Scrolls a field to the top of its form. Outside a `FormScroll` there is nothing to scroll. */
export const RevealFieldContext = createContext<((field: View) => void) | null>(null);

export function FormScroll({
  style,
  children,
}: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>) {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);

  function reveal(field: View) {
    if (!content.current) return;
    field.measureLayout(content.current, (_left, top) => {
      scroll.current?.scrollTo({ y: Math.max(0, top - 2 * spacing.gutter) });
    });
  }

  return (
    <ScrollView ref={scroll} keyboardShouldPersistTaps="handled">
      <View ref={content} collapsable={false} style={[styles.content, style]}>
        <RevealFieldContext value={reveal}>{children}</RevealFieldContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.gap, padding: spacing.gutter },
});
