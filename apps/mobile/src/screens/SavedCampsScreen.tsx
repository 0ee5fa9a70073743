import { useTranslation } from "react-i18next";
import { CampCard } from "../components/camps/CampCard";
import { EmptyState } from "../components/feedback/EmptyState";
import { ItemList } from "../components/lists/ItemList";
import { Notice } from "../components/feedback/Notice";
import { Screen } from "../components/layout/Screen";
import { useSavedCamps } from "../hooks/useSavedCamps";
import { isolated } from "@mashta/texts";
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
