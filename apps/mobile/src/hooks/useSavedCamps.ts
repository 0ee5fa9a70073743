import { cardOf, LIMITS, type Card } from "@mashta/domain";
import unionBy from "lodash/unionBy";
import { useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { findCard } from "../cache/directory";
import { prefetchCamp } from "../cache/prefetchCamp";
import { keys } from "../cache/queryKeys";
import { usePhoneCache, useServices, useStores } from "../context/appContexts";
import { useToast } from "../context/ToastContext";
import type { SavedCamp } from "../stores/savedCamps";
import { useAccount } from "./useAccount";
import { useCards, useIsDirectoryComplete } from "./useDirectory";
import { useUid } from "./useSession";

export function useHeart(camp: SavedCamp) {
  const { t } = useTranslation();
  const toast = useToast();
  const services = useServices();
  const { directory, queryClient } = usePhoneCache();
  const { savedCamps } = useStores();
  const uid = useUid();
  const isSaved = useStore(savedCamps.store, () =>
    savedCamps.of(uid).some(({ id }) => id === camp.id),
  );

  function save() {
    if (savedCamps.of(uid).length >= LIMITS.savedCamps) {
      return toast(t("problems.tooManySaved"), "error");
    }
    savedCamps.add(uid, camp);
    const card = findCard(directory.store.getState(), camp.id);
    if (card) prefetchCamp(services, queryClient, card);
  }

  return { isSaved, toggle: isSaved ? () => savedCamps.remove(uid, camp.id) : save };
}

/** A guest's hearts join a new account once it exists, however the phone learns that it does. */
export function useAdoptGuestHearts() {
  const { savedCamps } = useStores();
  const accountId = useAccount().data?.id;
  useEffect(() => {
    if (accountId) savedCamps.moveFromGuestTo(accountId);
  }, [savedCamps, accountId]);
}

/** A saved camp with no card is either unlisted, or on a page that is still to come. */
export type ShortlistEntry = SavedCamp & {
  card: Card | undefined;
  isUnlisted: boolean;
  isSaved: boolean;
};

/** A camp whose heart is removed stays until the screen is left, so that a tap can be undone. */
export function useShortlist(): ShortlistEntry[] {
  const { queryClient } = usePhoneCache();
  const { savedCamps } = useStores();
  const uid = useUid();
  const saved = useStore(savedCamps.store, () => savedCamps.of(uid));
  const [savedAtOpening] = useState(saved);
  const cards = useCards();
  const isDirectoryComplete = useIsDirectoryComplete();
  const cardsById = useMemo(() => new Map(cards.map((card) => [card.id, card])), [cards]);

  return unionBy(savedAtOpening, saved, "id").map(({ id, name }) => {
    const camp = { id, name, isSaved: saved.some((each) => each.id === id) };
    const card = cardsById.get(camp.id);
    if (card || isDirectoryComplete) return { ...camp, card, isUnlisted: !card };

    const details = queryClient.getQueryData(keys.camp(camp.id));
    return { ...camp, card: (details && cardOf(details)) ?? undefined, isUnlisted: false };
  });
}
