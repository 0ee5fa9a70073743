import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { Column, Panel } from "../components/layout/containers";
import { Screen, usePagePadding } from "../components/layout/Screen";
import { Heading, Text } from "../components/controls/Text";
import { spacing } from "../theme";

const SECTIONS = [
  "use",
  "posting",
  "moderation",
  "stored",
  "seen",
  "phone",
  "deleting",
  "credits",
] as const;

export function TermsScreen() {
  const { t } = useTranslation();
  const padding = usePagePadding();
  return (
    <Screen title={t("terms.title")}>
      <ScrollView contentContainerStyle={padding}>
        <Panel gap={spacing.gutter}>
          {SECTIONS.map((section) => (
            <Column key={section} gap={spacing.xs}>
              <Heading>{t(`terms.${section}.title`)}</Heading>
              <Text color="secondary">{t(`terms.${section}.body`)}</Text>
            </Column>
          ))}
        </Panel>
      </ScrollView>
    </Screen>
  );
}
