import { createContext, useEffect, useRef, type PropsWithChildren } from "react";
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { pressedOpacity, spacing } from "../../theme";

/** Scrolls a field to the top of its form. Outside a `FormScroll` there is nothing to scroll. */
export const RevealFieldContext = createContext<((field: View) => void) | null>(null);

type FormScrollProps = PropsWithChildren<{
  /** True while the form is being saved, when anything typed would be lost. */
  isLocked?: boolean;
  style?: StyleProp<ViewStyle>;
}>;

export function FormScroll({ isLocked, style, children }: FormScrollProps) {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);

  useEffect(() => {
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);

  function reveal(field: View) {
    if (!content.current) return;
    field.measureLayout(content.current, (_left, top) => {
      scroll.current?.scrollTo({ y: Math.max(0, top - 2 * spacing.gutter) });
    });
  }

  return (
    <ScrollView ref={scroll} keyboardShouldPersistTaps="handled">
      <View
        ref={content}
        collapsable={false}
        style={[styles.content, isLocked && styles.locked, style]}
      >
        <RevealFieldContext value={reveal}>{children}</RevealFieldContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.gap, padding: spacing.gutter },
  locked: { pointerEvents: "none", opacity: pressedOpacity },
});
