import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { spacing } from "../../theme";
import { Button } from "../controls/Button";
import { Heading } from "../controls/Text";
import { Column } from "../layout/containers";

type DiscardTextQuestionProps = { onDiscard: () => void; onKeepEditing: () => void };

/** Takes the place of a sheet that is being closed with text typed into it. */
export function DiscardTextQuestion({ onDiscard, onKeepEditing }: DiscardTextQuestionProps) {
  const { t } = useTranslation();
  return (
    <Column gap={spacing.gap} style={styles.question}>
      <Heading>{t("leaving.question")}</Heading>
      <Button look="danger" label={t("leaving.discard")} onPress={onDiscard} />
      <Button look="plain" label={t("leaving.keepEditing")} onPress={onKeepEditing} />
    </Column>
  );
}

const styles = StyleSheet.create({
  question: { padding: spacing.gutter },
});
