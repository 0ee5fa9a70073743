import { StyleSheet } from "react-native";
import { spacing, type Tone } from "../../theme";
import { Button } from "../controls/Button";
import { IconTile, type IconName } from "../controls/Icon";
import { Column } from "../layout/containers";
import { Heading, Text } from "../controls/Text";

type EmptyStateProps = {
  icon: IconName;
  tone?: Tone;
  title: string;
  hint?: string;
  action?: { label: string; onPress: () => unknown; isBusy?: boolean };
};

export function EmptyState({ icon, tone, title, hint, action }: EmptyStateProps) {
  return (
    <Column style={styles.state}>
      <IconTile name={icon} tone={tone} size={72} />
      <Heading isCentred>{title}</Heading>
      {hint ? (
        <Text color="secondary" isCentred>
          {hint}
        </Text>
      ) : null}
      {action && <Button look="outlined" style={styles.action} {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: "center", paddingHorizontal: spacing.lg, paddingVertical: 48 },
  action: { marginTop: spacing.sm, paddingHorizontal: spacing.lg },
});
