import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { Fill, Row } from "../../components/layout/containers";
import { OfflineBanner } from "../../components/feedback/OfflineBanner";
import { Screen } from "../../components/layout/Screen";
import { Tag } from "../../components/controls/Tag";
import { useServices } from "../../context/appContexts";
import { useDirectory } from "../../hooks/useDirectory";
import { useMatchingCards } from "../../hooks/useFoundCards";
import type { MapPin } from "../../services/maps";
import { FilterButton } from "../campList/FilterButton";
import { clusterCamps } from "./clusters";
import { MapFilters } from "./MapFilters";
import { MapNotice } from "./MapNotice";
import { PinCards } from "./PinCards";
import { useMapFocus } from "./useMapFocus";

export function CampMapScreen() {
  const { t } = useTranslation();
  const { maps } = useServices();
  const directory = useDirectory();
  const found = useMatchingCards();
  const clusters = useMemo(() => clusterCamps(found), [found]);
  const [focus, setFocus] = useMapFocus(found);
  const [visibleArea, setVisibleArea] = useState(focus);
  const [openedIds, setOpenedIds] = useState<Set<string> | null>(null);

  const pins = clusters.groupsIn(visibleArea).map((group) => ({
    ...group,
    label: "card" in group ? group.card.name : t("list.count", { count: group.count }),
  }));

  function openPin({ id }: MapPin) {
    const group = pins.find((pin) => pin.id === id);
    if (!group) return;
    const result = clusters.open(group);
    setOpenedIds("cards" in result ? new Set(result.cards.map((card) => card.id)) : null);
    if ("area" in result) setFocus(result.area);
  }

  // Taken from the list afresh, so that a review written from here shows on the card.
  const shownCards = openedIds ? found.filter((card) => openedIds.has(card.id)) : [];

  return (
    <Screen
      title={t("map.title")}
      action={
        <Row>
          {found.length > 0 && (
            <Tag tone="primary" label={t("list.count", { count: found.length })} />
          )}
          <FilterButton />
        </Row>
      }
    >
      <OfflineBanner query={directory} />
      <Fill>
        <maps.ResultsMap
          focus={focus}
          pins={pins}
          onPinPress={openPin}
          onAreaChange={setVisibleArea}
        />
        <MapFilters>
          <MapNotice hasPins={found.length > 0} />
        </MapFilters>
        {shownCards.length > 0 && (
          <PinCards cards={shownCards} onClose={() => setOpenedIds(null)} />
        )}
      </Fill>
    </Screen>
  );
}
