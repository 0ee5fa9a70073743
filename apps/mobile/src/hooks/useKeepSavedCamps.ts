import { useQueries } from "@tanstack/react-query";
import isEqual from "lodash/isEqual";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { MEMORY_ONLY } from "../cache/queryPersistence";
import type { SavedCamp } from "../stores/savedCamps";
import { usePhoneCache, useServices } from "../context/appContexts";
import { useToast } from "../context/ToastContext";
import { isolated } from "@mashta/texts";
import { rereadCamp } from "./useCamp";
import { useHeldDirectory } from "./useDirectory";
import { useSavedCamps } from "./useSavedCamps";

const REFRESH_AFTER_MS = 24 * 60 * 60_000;

const isRecent = (time: number) => Date.now() - time < REFRESH_AFTER_MS;

/** Work run as a query, so that it is tried again when the network or the app comes back. */
function errand(queryKey: unknown[], work: () => Promise<void>) {
  return { queryKey, queryFn: () => work().then(() => null), gcTime: 0, meta: MEMORY_ONLY };
}

/** Keeps each saved camp's details and cover on the phone, and up to date. */
export function useKeepSavedCamps() {
  const { t } = useTranslation();
  const toast = useToast();
  const { firebase, mediaStore } = useServices();
  const cache = usePhoneCache();
  const savedCamps = useSavedCamps();
  const directory = useHeldDirectory();
  // With nothing saved, a start need not index the whole list.
  const cards = savedCamps.length > 0 ? directory?.cards : undefined;
  const listed = useMemo(() => new Map(cards?.map((card) => [card.id, card])), [cards]);

  async function keepDetails({ card, fetchedAt }: SavedCamp) {
    const differsFromList = cards !== undefined && !isEqual(card, listed.get(card.id));
    if (!differsFromList && isRecent(fetchedAt)) return;
    const camp = await rereadCamp(firebase, cache, card.id);
    if (!camp) toast(t("saved.gone", { name: isolated(card.name) }), "warning");
  }

  async function keepCover({ card: { id, coverKey }, keptCoverKey }: SavedCamp) {
    if (coverKey === keptCoverKey) return;
    cache.savedCamps.dropCover(id);
    if (coverKey) await cache.savedCamps.keepCover(id, coverKey, mediaStore.urlFor(coverKey));
  }

  useQueries({
    queries: savedCamps.flatMap((saved) => {
      const { id, coverKey } = saved.card;
      return [
        errand(["savedDetails", id, listed.get(id)], () => keepDetails(saved)),
        errand(["savedCover", id, coverKey], () => keepCover(saved)),
      ];
    }),
  });
}
