import { Children, Fragment, type PropsWithChildren } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useLanguage } from "../../hooks/useLanguage";
import { cardSurface, colors, spacing } from "../../theme";
import { Icon, IconTile, type IconName } from "./Icon";
import { Divider, Fill } from "../layout/containers";
import { Caption, Text } from "./Text";
import { Touchable } from "./Touchable";

/** Rows with a line between them. */
export function Menu({ isCard, children }: PropsWithChildren<{ isCard?: boolean }>) {
  return (
    <View style={isCard && styles.card}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

type RowProps = { label: string; aside?: string; isBusy?: boolean; onPress: () => void };

export function MenuRow(props: RowProps & { icon: IconName; isDestructive?: boolean }) {
  const { icon, label, aside, isBusy, isDestructive, onPress } = props;
  const chevron = useLanguage().isRtl ? "chevron-back" : "chevron-forward";
  return (
    <Touchable
      aria-label={label}
      aria-valuetext={aside}
      disabled={isBusy}
      onPress={onPress}
      style={styles.row}
    >
      <IconTile name={icon} tone={isDestructive ? "error" : "primary"} />
      <Fill>
        <Text variant="label" color={isDestructive ? "error" : "text"}>
          {label}
        </Text>
      </Fill>
      {aside ? <Caption>{aside}</Caption> : null}
      {isBusy ? (
        <ActivityIndicator color={colors.primary} />
      ) : (
        <Icon name={chevron} size={18} color="secondary" />
      )}
    </Touchable>
  );
}

/** One choice of several. */
export function OptionRow({
  label,
  aside,
  isChosen,
  isBusy,
  onPress,
}: RowProps & { isChosen: boolean }) {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isChosen}
      onPress={onPress}
      style={styles.row}
    >
      <Icon
        name={isChosen ? "checkmark-circle" : "ellipse-outline"}
        size={22}
        color={isChosen ? "primary" : "inputBorder"}
      />
      <Fill>
        <Text variant={isChosen ? "strong" : "body"} color={isChosen ? "primary" : "text"}>
          {label}
        </Text>
      </Fill>
      {aside ? <Caption>{aside}</Caption> : null}
      {isBusy && <ActivityIndicator color={colors.primary} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { ...cardSurface, paddingHorizontal: spacing.gutter },
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.gap,
    paddingVertical: spacing.xs,
  },
});
