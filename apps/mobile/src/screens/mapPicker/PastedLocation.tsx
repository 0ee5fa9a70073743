import { useTranslation } from "react-i18next";
import { ActivityIndicator, Keyboard, StyleSheet } from "react-native";
import { IconButton } from "../../components/controls/IconButton";
import { Caption } from "../../components/controls/Text";
import { TextField } from "../../components/forms/TextField";
import { Column, Row } from "../../components/layout/containers";
import type { PastedSpot } from "../../hooks/usePastedSpot";
import { colors, spacing } from "../../theme";

/** Takes coordinates or a map link, for when the map is blank or the spot is hard to find. */
export function PastedLocation({ text, problem, isFollowingLink, type, submit }: PastedSpot) {
  const { t } = useTranslation();

  function showOnMap() {
    Keyboard.dismiss();
    submit();
  }

  return (
    <Column gap={spacing.xs} style={styles.band}>
      <TextField
        label={t("picker.paste")}
        icon="link-outline"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        value={text}
        problem={problem}
        onChangeText={type}
        onSubmitEditing={showOnMap}
        trailing={
          <IconButton icon="search" color="primary" label={t("picker.go")} onPress={showOnMap} />
        }
      />
      {isFollowingLink && (
        <Row aria-live="polite">
          <ActivityIndicator color={colors.primary} />
          <Caption>{t("picker.followingLink")}</Caption>
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  band: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.gap,
    backgroundColor: colors.card,
  },
});
