import { adjustedRating, cardOf, NO_RATING, type Card } from "@mashta/domain";
import { z } from "zod";
import { changeCamp, pageIdOf } from "../camps/campStore";
import { camps, directory, reviews } from "../collections";
import { readAll, readOne, transact } from "../database";
import { checkTotals, type WrongPage, type WrongTotals } from "./checkTotals";

const pageSchema = z.object({ cards: z.record(z.string(), z.unknown()) });

/**
 * Puts right what `checkTotals` finds, and answers with that. Each repair reads afresh in a
 * transaction, so it is safe while people use the app.
 */
export async function rebuildTotals(): Promise<WrongTotals> {
  const wrong = await checkTotals();
  for (const campId of wrong.wrongRatings) await rebuildRating(campId);
  for (const page of wrong.wrongPages) await rebuildPage(page);
  return wrong;
}

function rebuildRating(campId: string): Promise<void> {
  return transact(async (tx) => {
    const camp = await readOne(tx, camps.doc(campId));
    if (!camp) return;

    const visible = reviews.where("campId", "==", campId).where("status", "==", "visible");
    const rating = (await readAll(tx, visible)).reduce(
      (totals, { stars }) => adjustedRating(totals, { add: stars }),
      NO_RATING,
    );
    changeCamp(tx, camp, rating);
  });
}

function rebuildPage({ pageId, campIds }: WrongPage): Promise<void> {
  return transact(async (tx) => {
    // A camp that was published after the check is known only from the page itself.
    const page = pageSchema.safeParse(await readOne(tx, directory.doc(pageId))).data;
    const candidateIds = new Set([...campIds, ...Object.keys(page?.cards ?? {})]);
    const candidates = await Promise.all([...candidateIds].map((id) => readOne(tx, camps.doc(id))));

    const cards: Record<string, Card> = {};
    for (const camp of candidates) {
      const card = camp && pageIdOf(camp) === pageId ? cardOf(camp) : null;
      if (card) cards[card.id] = card;
    }
    tx.set(directory.doc(pageId), { cards });
  });
}
