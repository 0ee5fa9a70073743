import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../feedback/EmptyState";
import { Screen } from "../layout/Screen";

export function CampGone() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t("common.appName")}>
      <EmptyState
        icon="trail-sign-outline"
        tone="warning"
        title={t("camp.gone")}
        hint={t("camp.goneHint")}
        action={{ label: t("crash.home"), onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
