import { useTranslation } from "react-i18next";
import { CampCard } from "../components/CampCard";
import { EmptyState } from "../components/EmptyState";
import { ItemList } from "../components/ItemList";
import { Notice } from "../components/Notice";
import { Screen } from "../components/Screen";
import { useSavedCamps } from "../hooks/useSavedCamps";
import { isolated } from "../i18n/format";
import type { ScreenProps } from "../navigation/routes";

export function SavedCampsScreen({ navigation }: ScreenProps<"SavedCamps">) {
  const { t } = useTranslation();
  const saved = useSavedCamps();
  const waiting = saved.find(({ camp }) => camp === null);
  const notice = waiting ? (
    <Notice tone="warning" message={t("saved.waiting", { name: isolated(waiting.card.name) })} />
  ) : (
    <Notice tone="primary" message={t("saved.hint")} />
  );

  return (
    <Screen title={t("saved.title")}>
      <ItemList
        columns={2}
        items={saved.map(({ card }) => card)}
        renderItem={(card) => <CampCard card={card} />}
        header={saved.length > 0 ? notice : null}
        empty={
          <EmptyState
            icon="heart-outline"
            title={t("saved.empty")}
            hint={t("saved.emptyHint")}
            action={{ label: t("saved.browse"), onPress: () => navigation.popToTop() }}
          />
        }
      />
    </Screen>
  );
}
