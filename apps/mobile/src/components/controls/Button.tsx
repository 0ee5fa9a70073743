import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { colors, corners, sizes, spacing, type ColorName } from "../../theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { useRoom } from "../layout/useRoom";

const LOOKS = {
  filled: { ink: "inverse", fill: "primary", edge: "primary" },
  outlined: { ink: "primary", fill: "card", edge: "primary" },
  plain: { ink: "primary", fill: "clear", edge: "clear" },
  danger: { ink: "inverse", fill: "error", edge: "error" },
  plainDanger: { ink: "error", fill: "clear", edge: "clear" },
} satisfies Record<string, Record<string, ColorName>>;

const STACKED_LABEL = { variant: "chip", numberOfLines: 1, adjustsFontSizeToFit: true } as const;

type ButtonProps = {
  label: string;
  onPress: () => unknown;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Shares a row evenly with the buttons beside it. */
  grows?: boolean;
  /** Puts the icon above a small label, so that three buttons fit in a row. */
  isStacked?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button(props: ButtonProps) {
  const { label, onPress, look = "filled", icon, isBusy = false, isDisabled = false } = props;
  const { ink, fill, edge } = LOOKS[look];
  const isSqueezed = useRoom().isCramped && props.grows && !props.isStacked;

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={() => void onPress()}
      style={[
        styles.button,
        { backgroundColor: colors[fill], borderColor: colors[edge] },
        props.grows && styles.growing,
        props.isStacked && styles.stacked,
        isDisabled && styles.disabled,
        props.style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[ink]} />
      ) : (
        icon && !isSqueezed && <Icon name={icon} color={ink} />
      )}
      <Text
        variant="action"
        color={ink}
        isCentred
        style={styles.label}
        {...(props.isStacked && STACKED_LABEL)}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: corners.card,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  growing: { flex: 1 },
  stacked: { flexDirection: "column", gap: 0, paddingHorizontal: spacing.xs },
  disabled: { opacity: 0.45 },
});
