import { z } from "zod";
import { openPersistedStore } from "./persistedStore";

/** Per camp id, the `createdAt` of the newest review that the owner has seen on this phone. */
const seenUntilSchema = z.record(z.string(), z.number());

export type SeenReviews = Awaited<ReturnType<typeof openSeenReviews>>;

/** How far each account has read its camps' reviews. It stays after sign-out. */
export async function openSeenReviews() {
  const store = await openPersistedStore({
    key: "mashta.seenReviews",
    version: 1,
    schema: z.object({ byAccount: z.record(z.string(), seenUntilSchema) }),
    empty: { byAccount: {} },
  });

  return {
    store,
    markSeenUntil(uid: string, campId: string, createdAt: number) {
      const { byAccount } = store.getState();
      const seenUntil = byAccount[uid] ?? {};
      if (createdAt <= (seenUntil[campId] ?? 0)) return;
      store.setState({ byAccount: { ...byAccount, [uid]: { ...seenUntil, [campId]: createdAt } } });
    },
    dropAccount(uid: string) {
      const { [uid]: dropped, ...byAccount } = store.getState().byAccount;
      store.setState({ byAccount });
    },
  };
}
