import { isCampIdOf, Problem, type CallData, type Camp } from "@mashta/domain";
import type { Transaction } from "firebase-admin/firestore";
import { readCaller } from "../accounts/caller";
import {
  camps,
  clearances,
  deletedCamps,
  deletedReviews,
  media,
  photosOf,
  reports,
  reviews,
} from "../collections";
import { deleteAll, readOne, transact } from "../database";
import { sweepMedia } from "../media/reservations";
import { mayReadCamp } from "./campAccess";
import { campCountOf, readCounter, setCounter } from "./campCounters";
import { changeCamp } from "./campStore";

export async function deleteCamp(
  uid: string,
  { campId, revision }: CallData<"deleteCamp">,
): Promise<null> {
  const closed = await transact(async (tx) => {
    const caller = await readCaller(tx, uid);
    const camp = await readOne(tx, camps.doc(campId));
    if (camp && !mayReadCamp(caller, camp)) throw new Problem("campGone");
    if (camp && camp.ownerId !== uid) throw new Problem("notAllowed");
    // A stalled deletion must not destroy a later save.
    if (camp && !camp.deleting && camp.revision > revision) throw new Problem("staleRevision");

    // A camp that does not exist gets a tombstone too: its first save may still be on its way.
    if (isCampIdOf(uid, campId)) tx.set(deletedCamps.doc(campId), { ownerId: uid });
    return camp && closeCamp(tx, camp);
  });

  if (closed) await sweepCamp(campId);
  return null;
}

/** Stops all writes to a camp. As a draft it shows only to its owner, who can finish the job. */
export function closeCamp(tx: Transaction, camp: Camp): Camp {
  return changeCamp(tx, camp, { deleting: true, hiddenBy: null, hiddenReason: null });
}

/** Deletes a closed camp. Its own document goes last, so an interrupted sweep can be found. */
export async function sweepCamp(campId: string): Promise<void> {
  await sweepMedia(media.where("campId", "==", campId));
  await deleteAll(photosOf(campId));
  await deleteAll(reviews.where("campId", "==", campId));
  await deleteAll(deletedReviews.where("campId", "==", campId));
  await deleteAll(reports.where("campId", "==", campId));

  await transact(async (tx) => {
    const camp = await readOne(tx, camps.doc(campId));
    if (!camp) return;
    const campCount = campCountOf(camp.ownerId);
    setCounter(tx, campCount, (await readCounter(tx, campCount)) - 1);
    tx.delete(clearances.doc(campId));
    tx.delete(camps.doc(campId));
  });
}
