import isEqual from "lodash/isEqual";
import mapValues from "lodash/mapValues";
import uniqBy from "lodash/uniqBy";
import { z } from "zod";
import { openPersistedStore } from "./persistedStore";

/** The name is the one last seen, for when the camp is not listed. */
const savedCampSchema = z.object({ id: z.string(), name: z.string() });
export type SavedCamp = z.infer<typeof savedCampSchema>;

/** Firebase's user ids are longer, so none can be this. */
const GUEST = "guest";
const NONE: SavedCamp[] = [];

type UpgradeVersion1 = (stored: unknown) => { uid: string | null; camps: SavedCamp[] };

export type SavedCamps = Awaited<ReturnType<typeof openSavedCamps>>;

/** The camps with a heart, newest first, per account. A null uid is the guest. */
export async function openSavedCamps(upgradeVersion1: UpgradeVersion1) {
  const store = await openPersistedStore({
    key: "mashta.savedCamps",
    version: 2,
    schema: z.object({ byAccount: z.record(z.string(), z.array(savedCampSchema)) }),
    empty: { byAccount: {} },
    migrate(stored) {
      const { uid, camps } = upgradeVersion1(stored);
      return { byAccount: { [uid ?? GUEST]: camps } };
    },
  });
  const of = (uid: string | null) => store.getState().byAccount[uid ?? GUEST] ?? NONE;

  function set(uid: string | null, camps: SavedCamp[]) {
    const { [uid ?? GUEST]: before, ...others } = store.getState().byAccount;
    store.setState({ byAccount: camps.length > 0 ? { ...others, [uid ?? GUEST]: camps } : others });
  }

  return {
    store,
    of,
    add: (uid: string | null, { id, name }: SavedCamp) =>
      set(uid, uniqBy([{ id, name }, ...of(uid)], "id")),
    remove: (uid: string | null, campId: string) =>
      set(
        uid,
        of(uid).filter(({ id }) => id !== campId),
      ),
    clear: (uid: string) => set(uid, []),

    everyonesIds(): Set<string> {
      const camps = Object.values(store.getState().byAccount).flat();
      return new Set(camps.map(({ id }) => id));
    },

    moveFromGuestTo(uid: string) {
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
