import type { NewAccount } from "@mashta/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon, IconTile } from "../../components/controls/Icon";
import { Row } from "../../components/layout/containers";
import { Caption, Text } from "../../components/controls/Text";
import { Touchable } from "../../components/controls/Touchable";
import { colors, corners, spacing } from "../../theme";

const CHOICES = [
  { role: "camper", icon: "bonfire-outline" },
  { role: "manager", icon: "storefront-outline" },
] as const;

type RoleChoiceProps = { value: NewAccount["role"]; onChange: (role: NewAccount["role"]) => void };

export function RoleChoice({ value, onChange }: RoleChoiceProps) {
  const { t } = useTranslation();
  return (
    <Row role="radiogroup" style={styles.choices}>
      {CHOICES.map(({ role, icon }) => (
        <Touchable
          key={role}
          role="radio"
          aria-label={t(`roles.${role}`)}
          aria-checked={role === value}
          onPress={() => onChange(role)}
          style={[styles.choice, role === value && styles.chosen]}
        >
          <IconTile name={icon} />
          <Text variant="strong" isCentred>
            {t(`roles.${role}`)}
          </Text>
          <Caption isCentred>{t(`roles.${role}Hint`)}</Caption>
          <View style={styles.mark}>
            {role === value && <Icon name="checkmark-circle" color="primary" />}
          </View>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  choices: { alignItems: "stretch" },
  choice: {
    flex: 1,
    alignItems: "center",
    paddingVertical: spacing.gap,
    paddingHorizontal: spacing.xs,
    borderRadius: corners.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  chosen: { borderColor: colors.primary, backgroundColor: colors.primaryWash },
  mark: { position: "absolute", top: 6, end: 6 },
});
