import { useTranslation } from "react-i18next";
import { Button } from "../../components/controls/Button";
import { Caption } from "../../components/controls/Text";
import { EmptyState } from "../../components/feedback/EmptyState";
import { OfflineBanner } from "../../components/feedback/OfflineBanner";
import { Screen } from "../../components/layout/Screen";
import { ItemList } from "../../components/lists/ItemList";
import { useDirectory } from "../../hooks/useDirectory";
import { useShortlist } from "../../hooks/useSavedCamps";
import { useShareShortlist } from "../../hooks/useShare";
import type { ScreenProps } from "../../navigation/routes";
import { ShortlistRow } from "./ShortlistRow";

export function SavedCampsScreen({ navigation }: ScreenProps<"SavedCamps">) {
  const { t } = useTranslation();
  const directory = useDirectory();
  const shortlist = useShortlist();
  const shareShortlist = useShareShortlist();
  const cards = shortlist.flatMap(({ card, isSaved }) => (card && isSaved ? card : []));
  const hasCards = cards.length > 0;

  const shareButton = (
    <Button
      icon="share-social-outline"
      label={t("saved.shareList")}
      onPress={() => shareShortlist(cards)}
    />
  );

  return (
    <Screen title={t("saved.title")} footer={hasCards && shareButton}>
      <OfflineBanner query={directory} />
      <ItemList
        items={shortlist}
        renderItem={(entry) => <ShortlistRow entry={entry} />}
        footer={hasCards ? <Caption isCentred>{t("saved.hint")}</Caption> : undefined}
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
