import { adjustedRating, NO_RATING } from "@mashta/domain";
import type { Transaction } from "firebase-admin/firestore";
import { campCountOf, lastCampNumber, readCounter, setCounter } from "../camps/campCounters";
import { changeCamp } from "../camps/campStore";
import { camps, reviews } from "../collections";
import { readAll, readOne, transact } from "../database";
import { checkTotals } from "./checkTotals";
import { rebuildDirectory } from "./rebuildDirectory";

/**
 * Repairs what `checkTotals` finds. Each repair reads again in a transaction, so it is safe while
 * people use the app. After a restore, `lastNumberGiven` keeps the lost camps' numbers out of use.
 */
export async function rebuildTotals(lastNumberGiven = 0) {
  const faults = await checkTotals();
  await transact((tx) => raiseLastCampNumber(tx, lastNumberGiven));
  for (const { kind, id } of faults) {
    if (kind === "rating") await transact((tx) => rebuildRating(tx, id));
    if (kind === "sharedCampNumber") await transact((tx) => renumberCamp(tx, id));
    if (kind === "campCount") await transact((tx) => recountCamps(tx, id));
  }
  await rebuildDirectory();

  // An account with no sign-in is left to the operator, who may have yet to import the sign-ins.
  return {
    repaired: faults.filter(({ kind }) => kind !== "noSignIn"),
    remaining: faults.filter(({ kind }) => kind === "noSignIn"),
  };
}

async function rebuildRating(tx: Transaction, campId: string): Promise<void> {
  const camp = await readOne(tx, camps.doc(campId));
  if (!camp) return;

  const visible = reviews.where("campId", "==", campId).where("status", "==", "visible");
  const rating = (await readAll(tx, visible)).reduce(
    (totals, { stars }) => adjustedRating(totals, { add: stars }),
    NO_RATING,
  );
  changeCamp(tx, camp, rating);
}

async function raiseLastCampNumber(tx: Transaction, atLeast: number): Promise<void> {
  const [highest] = await readAll(tx, camps.orderBy("campNumber", "desc").limit(1));
  const stored = await readCounter(tx, lastCampNumber);
  setCounter(tx, lastCampNumber, Math.max(stored, highest?.campNumber ?? 0, atLeast));
}

async function renumberCamp(tx: Transaction, campId: string): Promise<void> {
  const camp = await readOne(tx, camps.doc(campId));
  if (!camp) return;

  const campNumber = (await readCounter(tx, lastCampNumber)) + 1;
  setCounter(tx, lastCampNumber, campNumber);
  changeCamp(tx, camp, { campNumber });
}

async function recountCamps(tx: Transaction, ownerId: string): Promise<void> {
  const ownCamps = await readAll(tx, camps.where("ownerId", "==", ownerId));
  setCounter(tx, campCountOf(ownerId), ownCamps.length);
}
