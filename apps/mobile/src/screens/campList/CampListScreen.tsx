import { NO_FILTERS, type Card } from "@mashta/domain";
import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import type { FlatList } from "react-native";
import { CampCard } from "../../components/camps/CampCard";
import { EmptyState } from "../../components/feedback/EmptyState";
import { QueryList } from "../../components/lists/QueryList";
import { Page } from "../../components/layout/Screen";
import { useFinder } from "../../context/FinderContext";
import { useAccount } from "../../hooks/useAccount";
import { useDirectory } from "../../hooks/useDirectory";
import { useFoundCards } from "../../hooks/useFoundCards";
import { only, type ScreenProps } from "../../navigation/routes";
import { ListHeader } from "./ListHeader";
import { ResultsHeading } from "./ResultsHeading";

export function CampListScreen({ navigation }: ScreenProps<"CampList">) {
  const { t } = useTranslation();
  const directory = useDirectory();
  const found = useFoundCards();
  const { search, filters, sort, origin, change } = useFinder();
  const list = useRef<FlatList<Card>>(null);
  const isAccountUnfinished = useAccount().data === null;

  useFocusEffect(
    useCallback(() => {
      if (isAccountUnfinished) navigation.reset(only("FinishAccount"));
    }, [isAccountUnfinished, navigation]),
  );

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [search, filters, sort]);

  const noCamps = (
    <EmptyState
      icon="bonfire-outline"
      title={t("list.empty")}
      hint={t("list.emptyHint")}
      action={{
        label: t("list.refresh"),
        onPress: directory.refetch,
        isBusy: directory.isFetching,
      }}
    />
  );
  const noMatch = (
    <EmptyState
      icon="search-outline"
      title={t("list.noMatch")}
      hint={t("list.noMatchHint")}
      action={{
        label: t("list.clear"),
        onPress: () => change({ search: "", filters: NO_FILTERS }),
      }}
    />
  );

  return (
    <Page>
      <ListHeader />
      <QueryList
        ref={list}
        query={directory}
        items={directory.data && found}
        columns={2}
        itemHeight={204}
        header={<ResultsHeading count={found.length} isPartial={directory.data?.isPartial} />}
        empty={directory.data?.cards.length === 0 ? noCamps : noMatch}
        renderItem={(card) => <CampCard card={card} priceDay={filters.priceDay} origin={origin} />}
      />
    </Page>
  );
}
