import { characterCount, cleanParagraphs, type ProblemCode } from "@mashta/domain";
import { formatNumber, leftToRight } from "@mashta/texts";
import { use, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from "react";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";
import { useLanguage } from "../../hooks/useLanguage";
import { colors, corners, fonts, sizes, spacing, typography } from "../../theme";
import { RevealFieldContext } from "./FormScroll";
import { Icon, type IconName } from "../controls/Icon";
import { InlineError } from "./InlineError";
import { Caption, LARGEST_TEXT_SCALE, Text } from "../controls/Text";

/** How much of its limit a text must use before the counter appears. */
const NEAR_LIMIT = 0.8;

/** A text input in the app's type, with no box around it. */
export function BareInput({ style, ...rest }: TextInputProps & { ref?: Ref<TextInput> }) {
  // Unlike in a Text, "left" here is always the left.
  const textAlign = useLanguage().isRtl ? "right" : "left";
  return (
    <TextInput
      maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
      placeholderTextColor={colors.secondary}
      cursorColor={colors.primary}
      // iOS lifts a long field above the keyboard only if it grows instead of scrolling.
      scrollEnabled={!rest.multiline}
      style={[styles.input, { textAlign }, rest.multiline && styles.multiline, style]}
      {...rest}
    />
  );
}

export type TextFieldProps = TextInputProps & {
  label: string;
  icon?: IconName;
  problem?: ProblemCode;
  /** The most characters allowed. A counter appears as the text nears it. */
  limit?: number;
  /** A button at the end of the box. */
  trailing?: ReactNode;
  /** A form focuses its first wrong field through this, which also scrolls to it. */
  ref?: Ref<{ focus: () => void }>;
};

export function TextField({
  label,
  icon,
  problem,
  limit,
  trailing,
  ref,
  onBlur,
  ...rest
}: TextFieldProps) {
  const reveal = use(RevealFieldContext);
  const field = useRef<View>(null);
  const input = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);

  useImperativeHandle(ref, () => ({
    focus() {
      input.current?.focus();
      if (field.current) reveal?.(field.current);
    },
  }));

  return (
    <View ref={field} collapsable={false} style={styles.field}>
      <Text variant="label">{label}</Text>
      <View style={[fieldBox, isFocused && styles.focused, problem && styles.wrong]}>
        {icon && <Icon name={icon} color="primary" />}
        <BareInput
          ref={input}
          aria-label={label}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...rest}
        />
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
      {limit !== undefined && <Counter text={rest.value ?? ""} limit={limit} />}
      {problem && <InlineError problem={problem} />}
    </View>
  );
}

/** Counts as the server does: without invisible marks or extra spaces. */
function Counter({ text, limit }: { text: string; limit: number }) {
  const count = characterCount(cleanParagraphs(text));
  if (count < limit * NEAR_LIMIT) return null;
  return (
    <Caption color={count > limit ? "error" : "secondary"} style={styles.counter}>
      {leftToRight(`${formatNumber(count)} / ${formatNumber(limit)}`)}
    </Caption>
  );
}

export const fieldBox = {
  minHeight: sizes.control,
  flexDirection: "row",
  alignItems: "center",
  gap: spacing.sm,
  paddingHorizontal: spacing.gap,
  borderRadius: corners.input,
  borderWidth: 1,
  borderColor: colors.inputBorder,
  backgroundColor: colors.card,
} as const;

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  focused: { borderColor: colors.primary },
  wrong: { borderColor: colors.error },
  counter: { alignSelf: "flex-end" },
  trailing: { marginEnd: -spacing.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  multiline: {
    minHeight: 120,
    paddingVertical: spacing.gap,
    textAlignVertical: "top",
  },
});
