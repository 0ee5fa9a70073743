import type { Card } from "@mashta/domain";
import { useEffect, useRef } from "react";
import type { FlatList } from "react-native";
import { CampCard } from "../../components/camps/CampCard";
import { QueryList } from "../../components/lists/QueryList";
import { Column } from "../../components/layout/containers";
import { Page } from "../../components/layout/Screen";
import { useFinder } from "../../context/FinderContext";
import { useDirectory } from "../../hooks/useDirectory";
import { useFoundCards } from "../../hooks/useFoundCards";
import { NoCampsMatch, NoCampsYet } from "./EmptyList";
import { ListHeader } from "./ListHeader";
import { MapButton, MapButtonSpace } from "./MapButton";
import { ResultsHeading } from "./ResultsHeading";
import { StillLoading } from "./StillLoading";

export function CampListScreen() {
  const directory = useDirectory();
  const found = useFoundCards();
  const { search, filters, sort, origin } = useFinder();
  const list = useRef<FlatList<Card>>(null);

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [search, filters, sort]);

  const isPartial = directory.data?.isPartial;
  const header = (
    <Column>
      <ResultsHeading count={found.length} />
      {isPartial && <StillLoading directory={directory} />}
    </Column>
  );
  const empty =
    directory.data?.cards.length === 0 ? <NoCampsYet directory={directory} /> : <NoCampsMatch />;

  return (
    <Page>
      <ListHeader />
      <QueryList
        ref={list}
        query={directory}
        items={directory.data && found}
        columns={2}
        itemHeight={224}
        header={header}
        footer={<MapButtonSpace />}
        empty={isPartial ? null : empty}
        renderItem={(card) => <CampCard card={card} priceDay={filters.priceDay} origin={origin} />}
      />
      {found.length > 0 && <MapButton />}
    </Page>
  );
}
