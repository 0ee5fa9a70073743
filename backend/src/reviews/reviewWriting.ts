import { Problem, reviewIdFor, type Account, type CallData, type Review } from "@mashta/domain";
import type { Transaction } from "firebase-admin/firestore";
import { readCaller } from "../accounts/caller";
import { countAgainstDailyLimit } from "../accounts/dailyLimits";
import { readCamp } from "../camps/campAccess";
import { camps, reviewBans, reviews } from "../collections";
import { readOne, transactInTurn } from "../database";
import { storeReview } from "./reviewStore";

export function saveReview(uid: string, { campId, stars, comment }: CallData<"saveReview">) {
  return transactInTurn(camps.doc(campId), async (tx) => {
    const author = await readCaller(tx, uid);
    const camp = await readCamp(tx, author, campId);
    if (camp.ownerId === uid) throw new Problem("ownCamp");
    if (camp.status !== "published") throw new Problem("campGone");

    const before = await readOne(tx, reviews.doc(reviewIdFor(campId, uid)));
    const now = Date.now();
    const review: Review = {
      ...(before ?? (await startReview(tx, author, campId, now))),
      authorName: author.displayName,
      stars,
      comment,
      updatedAt: now,
    };
    return { camp: storeReview(tx, camp, { before, after: review }), review };
  });
}

async function startReview(tx: Transaction, author: Account, campId: string, now: number) {
  const id = reviewIdFor(campId, author.id);
  const ban = await readOne(tx, reviewBans.doc(id));

  countAgainstDailyLimit(tx, author, "reviews");
  if (ban) tx.delete(reviewBans.doc(id));
  return {
    id,
    campId,
    authorId: author.id,
    reply: null,
    replyRevision: 0,
    revision: 1,
    status: ban ? "hidden" : "visible",
    hiddenReason: ban?.hiddenReason ?? null,
    reported: false,
    createdAt: now,
  } satisfies Partial<Review>;
}
