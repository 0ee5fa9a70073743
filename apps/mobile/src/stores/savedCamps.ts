import { campSchema } from "@mashta/domain";
import isEqual from "lodash/isEqual";
import mapValues from "lodash/mapValues";
import uniqBy from "lodash/uniqBy";
import { z } from "zod";
import type { PhotoFolder } from "../services/photoFolder";
import { openPersistedStore } from "./persistedStore";

/** The name is the one last seen, for when the camp is not listed. */
const savedCampSchema = z.object({ id: z.string(), name: z.string() });
export type SavedCamp = z.infer<typeof savedCampSchema>;

/** Firebase's user ids are longer, so none can be this. */
const GUEST = "guest";
const NONE: SavedCamp[] = [];

/** Version 1 had one list per phone. It stored each camp in full, and its cover as a file. */
const version1CampSchema = z.object({
  card: savedCampSchema,
  camp: campSchema.nullable().catch(null),
  fetchedAt: z.number(),
  keptCoverKey: z.string().nullable(),
});

export type SavedCamps = Awaited<ReturnType<typeof openSavedCamps>>;

/** The camps with a heart, newest first, per account. A null uid is the guest. */
export async function openSavedCamps(workOwner: string | null, photoFolder: PhotoFolder) {
  let version1Camps: z.infer<typeof version1CampSchema>[] = [];

  function migrateVersion1(stored: unknown) {
    version1Camps = z.object({ camps: z.array(version1CampSchema) }).parse(stored).camps;
    for (const { keptCoverKey } of version1Camps) {
      if (keptCoverKey) photoFolder.remove(`cover-${keptCoverKey}.webp`);
    }
    return { byAccount: { [workOwner ?? GUEST]: version1Camps.map(({ card }) => card) } };
  }

  const store = await openPersistedStore({
    key: "mashta.savedCamps",
    version: 2,
    schema: z.object({ byAccount: z.record(z.string(), z.array(savedCampSchema)) }),
    empty: { byAccount: {} },
    migrate: migrateVersion1,
  });
  const of = (uid: string | null) => store.getState().byAccount[uid ?? GUEST] ?? NONE;

  function set(uid: string | null, camps: SavedCamp[]) {
    const { [uid ?? GUEST]: before, ...others } = store.getState().byAccount;
    store.setState({ byAccount: camps.length > 0 ? { ...others, [uid ?? GUEST]: camps } : others });
  }

  return {
    store,
    of,
    /** Empty, except at the start that migrates them. */
    version1Camps,
    add: (uid: string | null, { id, name }: SavedCamp) =>
      set(uid, uniqBy([{ id, name }, ...of(uid)], "id")),
    remove: (uid: string | null, campId: string) =>
      set(
        uid,
        of(uid).filter(({ id }) => id !== campId),
      ),
    dropAccount: (uid: string) => set(uid, []),

    everyonesIds(): Set<string> {
      const camps = Object.values(store.getState().byAccount).flat();
      return new Set(camps.map(({ id }) => id));
    },

    moveFromGuestTo(uid: string) {
      if (of(null).length === 0) return;
      set(uid, uniqBy([...of(null), ...of(uid)], "id"));
      set(null, []);
    },

    updateNames(current: SavedCamp[]) {
      const names = new Map(current.map(({ id, name }) => [id, name]));
      const byAccount = mapValues(store.getState().byAccount, (camps) =>
        camps.map(({ id, name }) => ({ id, name: names.get(id) ?? name })),
      );
      if (!isEqual(byAccount, store.getState().byAccount)) store.setState({ byAccount });
    },
  };
}
