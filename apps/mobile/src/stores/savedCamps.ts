import { campSchema, cardOf, cardSchema, type Camp, type Card } from "@mashta/domain";
import { z } from "zod";
import type { PhotoFolder } from "../services/photoFolder";
import { openPersistedStore } from "./persistedStore";

const savedCampSchema = z.object({
  card: cardSchema.extend({
    ownerId: z.string().default(""),
    phone: z.string().default(""),
    addressText: z.string().default(""),
    searchText: z.string().default(""),
  }),
  /** Null while a camp that was saved from the list waits for its details. */
  camp: campSchema.nullable(),
  fetchedAt: z.number(),
  /** The key of the cover that is in the photo folder. */
  keptCoverKey: z.string().nullable(),
});
export type SavedCamp = z.infer<typeof savedCampSchema>;

export const coverFileName = (coverKey: string) => `cover-${coverKey}.webp`;

export type SavedCamps = Awaited<ReturnType<typeof openSavedCamps>>;

/** The camps with a heart, newest first. They belong to the phone, so guests have them too. */
export async function openSavedCamps(photoFolder: PhotoFolder) {
  const store = await openPersistedStore({
    key: "mashta.savedCamps",
    version: 1,
    schema: z.object({ camps: z.array(savedCampSchema) }),
    empty: { camps: [] },
  });
  const all = () => store.getState().camps;
  const find = (campId: string) => all().find(({ card }) => card.id === campId);

  function update(campId: string, changes: Partial<SavedCamp>) {
    if (!find(campId)) return;
    const camps = all().map((saved) =>
      saved.card.id === campId ? { ...saved, ...changes } : saved,
    );
    store.setState({ camps });
  }

  function dropCover(campId: string) {
    const coverKey = find(campId)?.keptCoverKey;
    if (!coverKey) return;
    update(campId, { keptCoverKey: null });
    photoFolder.remove(coverFileName(coverKey));
  }

  function remove(campId: string) {
    if (!find(campId)) return;
    dropCover(campId);
    store.setState({ camps: all().filter(({ card }) => card.id !== campId) });
  }

  return {
    store,
    all,
    find,
    remove,
    dropCover,
    add(card: Card) {
      store.setState({ camps: [{ card, camp: null, fetchedAt: 0, keptCoverKey: null }, ...all()] });
    },
    /** A camp that is no longer published leaves instead. */
    keepDetails(camp: Camp, fetchedAt: number) {
      const card = cardOf(camp);
      if (card) update(camp.id, { card, camp, fetchedAt });
      else remove(camp.id);
    },
    async keepCover(campId: string, coverKey: string, url: string) {
      await photoFolder.download(coverFileName(coverKey), url);
      // The heart may have been taken off during the download.
      if (find(campId)) update(campId, { keptCoverKey: coverKey });
      else photoFolder.remove(coverFileName(coverKey));
    },
    clear: () => all().forEach(({ card }) => remove(card.id)),
  };
}
