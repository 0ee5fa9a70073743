import { ActivityIndicator, StyleSheet, View } from "react-native";
import { colors, corners, sizes, spacing, type ColorName } from "../../theme";
import { Badge } from "./Badge";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const LOOKS = {
  plain: { ink: "text", fill: "card", edge: "border" },
  tinted: { ink: "primary", fill: "primaryTint", edge: "primary" },
  filled: { ink: "inverse", fill: "primary", edge: "primary" },
  flat: { ink: "primary", fill: "primaryTint", edge: "primaryTint" },
} satisfies Record<string, Record<string, ColorName>>;

type PillProps = {
  label: string;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  endIcon?: IconName;
  isBusy?: boolean;
  numberOfLines?: number;
  /** How many things wait behind the chip. Say what they are in `spokenLabel`. */
  badge?: number;
};

/** A chip that is only read. */
export function Pill({
  label,
  look = "plain",
  icon,
  endIcon,
  isBusy,
  numberOfLines,
  badge = 0,
}: PillProps) {
  const { ink, fill, edge } = LOOKS[look];
  const iconColor = look === "filled" ? "inverse" : "primary";
  return (
    <View style={[styles.pill, { backgroundColor: colors[fill], borderColor: colors[edge] }]}>
      {isBusy ? (
        <ActivityIndicator color={colors[iconColor]} />
      ) : (
        icon && <Icon name={icon} size={16} color={iconColor} />
      )}
      <Text variant="chip" color={ink} numberOfLines={numberOfLines} style={styles.label}>
        {label}
      </Text>
      <Badge count={badge} />
      {endIcon && <Icon name={endIcon} size={15} color={ink} />}
    </View>
  );
}

type ChipProps = PillProps & { onPress: () => void; spokenLabel?: string };

export function Chip({ onPress, spokenLabel, ...pill }: ChipProps) {
  return (
    <Touchable
      aria-label={spokenLabel ?? pill.label}
      disabled={pill.isBusy}
      onPress={onPress}
      style={styles.target}
    >
      <Pill {...pill} />
    </Touchable>
  );
}

type ChoiceChipProps = {
  role: "radio" | "checkbox";
  label: string;
  isChosen: boolean;
  onPress: () => void;
};

export function ChoiceChip({ role, label, isChosen, onPress }: ChoiceChipProps) {
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isChosen}
      onPress={onPress}
      style={styles.target}
    >
      <Pill label={label} look={isChosen ? "tinted" : "plain"} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    // With its margins, a chip is as tall as a touch target must be.
    minHeight: sizes.touch - 2 * spacing.xs,
    marginVertical: spacing.xs,
    minWidth: sizes.touch,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    paddingHorizontal: 11,
    paddingVertical: 2,
    borderRadius: corners.sheet,
    borderWidth: 1,
  },
  // Android 15 cuts the last word off text that has no slack.
  label: { flexShrink: 1, paddingHorizontal: 2 },
  target: { maxWidth: "100%" },
});
