import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { colors, typography, type ColorName } from "../../theme";

export const LARGEST_TEXT_SCALE = 1.5;

type TextProps = NativeTextProps & {
  variant?: keyof typeof typography;
  color?: ColorName;
  isCentred?: boolean;
};

export function Text({ variant = "body", color = "text", isCentred, style, ...rest }: TextProps) {
  // In a Text, "left" is the side where reading starts.
  const textAlign = isCentred ? "center" : "left";
  return (
    <NativeText
      maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
      style={[typography[variant], { color: colors[color], textAlign }, style]}
      {...rest}
    />
  );
}

export function Heading(props: TextProps) {
  return <Text role="heading" variant="heading" {...props} />;
}

/** Small grey text. */
export function Caption(props: TextProps) {
  return <Text variant="caption" color="secondary" {...props} />;
}
