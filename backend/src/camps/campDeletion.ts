import { Problem, type CallData, type Camp } from "@mashta/domain";
import type { Transaction } from "firebase-admin/firestore";
import { readCaller } from "../accounts/caller";
import { camps, decisions, media, photosOf, reports, reviewBans, reviews } from "../collections";
import { deleteAll, readOne, transact } from "../database";
import { sweepMedia } from "../media/reservations";
import { mayReadCamp } from "./campAccess";
import { campCountOf, readCounter, setCounter } from "./campCounters";
import { changeCamp } from "./campStore";

export async function deleteCamp(uid: string, { campId }: CallData<"deleteCamp">): Promise<null> {
  const closed = await transact(async (tx) => {
    const caller = await readCaller(tx, uid);
    const camp = await readOne(tx, camps.doc(campId));
    if (!camp) return null;
    if (!mayReadCamp(caller, camp)) throw new Problem("campGone");
    if (camp.ownerId !== uid) throw new Problem("notAllowed");
    return closeCamp(tx, camp);
  });

  if (closed) await sweepCamp(campId);
  return null;
}

/** Stops all writes to a camp. As a draft it shows only to its owner, who can finish the job. */
export function closeCamp(tx: Transaction, camp: Camp): Camp {
  return changeCamp(tx, camp, { deleting: true, status: "draft", hiddenReason: null });
}

/** Deletes a closed camp. Its own document goes last, so an interrupted sweep can be found. */
export async function sweepCamp(campId: string): Promise<void> {
  await sweepMedia(media.where("campId", "==", campId));
  await deleteAll(photosOf(campId));
  await deleteAll(reviews.where("campId", "==", campId));
  await deleteAll(reviewBans.where("campId", "==", campId));
  await deleteAll(reports.where("campId", "==", campId));
  await deleteAll(decisions.where("campId", "==", campId));

  await transact(async (tx) => {
    const camp = await readOne(tx, camps.doc(campId));
    if (!camp) return;
    const campCount = campCountOf(camp.ownerId);
    setCounter(tx, campCount, (await readCounter(tx, campCount)) - 1);
    tx.delete(camps.doc(campId));
  });
}
