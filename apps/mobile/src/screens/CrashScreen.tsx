import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { EmptyState } from "../components/feedback/EmptyState";
import { Fill } from "../components/layout/containers";
import { Page } from "../components/layout/Screen";
import { only } from "../navigation/routes";

/** Takes the place of a screen that threw while rendering. */
export function CrashScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Page>
      <Fill style={styles.centred}>
        <EmptyState
          icon="warning-outline"
          tone="error"
          title={t("crash.title")}
          hint={t("crash.hint")}
          action={{ label: t("crash.home"), onPress: () => navigation.reset(only("CampList")) }}
        />
      </Fill>
    </Page>
  );
}

const styles = StyleSheet.create({
  centred: { justifyContent: "center" },
});
