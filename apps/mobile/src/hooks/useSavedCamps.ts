import { LIMITS, type Card } from "@mashta/domain";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { keys } from "../cache/queryKeys";
import { coverFileName } from "../stores/savedCamps";
import { usePhoneCache, useServices } from "../context/appContexts";
import { useToast } from "../context/ToastContext";

export function useSavedCamps() {
  return useStore(usePhoneCache().savedCamps.store, (state) => state.camps);
}

export function useSavedCard(campId: string): Card | undefined {
  const { savedCamps } = usePhoneCache();
  return useStore(savedCamps.store, () => savedCamps.find(campId)?.card);
}

export function useHeart(card: Card) {
  const { t } = useTranslation();
  const toast = useToast();
  const { savedCamps, queryClient } = usePhoneCache();
  const isSaved = useSavedCard(card.id) !== undefined;

  function save() {
    if (savedCamps.all().length >= LIMITS.savedCamps)
      return toast(t("problems.tooManySaved"), "error");
    savedCamps.add(card);
    const opened = queryClient.getQueryState(keys.camp(card.id));
    if (opened?.data) savedCamps.keepDetails(opened.data, opened.dataUpdatedAt);
  }

  return { isSaved, toggle: isSaved ? () => savedCamps.remove(card.id) : save };
}

/** The file on the phone for a photo that is a saved camp's cover, or else null. */
export function useKeptCoverUri(storageKey: string): string | null {
  const { photoFolder } = useServices();
  const isKept = useStore(usePhoneCache().savedCamps.store, ({ camps }) =>
    camps.some((saved) => saved.keptCoverKey === storageKey),
  );
  // The folder is asked too, so that a file that went missing is loaded from the store instead.
  const name = coverFileName(storageKey);
  return isKept && photoFolder.open(name) ? photoFolder.uriOf(name) : null;
}

export type ShortlistEntry = {
  id: string;
  name: string;
  card: Card | undefined;
  isUnlisted: boolean;
};

export function useShortlist(): ShortlistEntry[] {
  return useSavedCamps().map(({ card }) => ({
    id: card.id,
    name: card.name,
    card,
    isUnlisted: false,
  }));
}
