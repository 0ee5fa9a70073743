import { campSchema, normalizeName, storedFacility, type Camp } from "@mashta/domain";
import type { Transaction } from "firebase-admin/firestore";
import { clearances, users } from "../collections";
import { readOne } from "../database";
import { clearanceOf, updateHiddenCampIds } from "../moderation/holds";
import { rewriteEach } from "./rewriteEach";

/** Adds revisions and what holds depend on, and renews the normalized names and facility keys. */
export function migrateCamps() {
  return rewriteEach("camps", { schema: campSchema, upgrade, alsoWrite });
}

function upgrade(camp: Camp): Camp {
  return {
    ...camp,
    hiddenBy: camp.status === "hidden" ? (camp.hiddenBy ?? "supervisor") : null,
    nameNormalized: normalizeName(camp.name),
    facilities: [...new Set(camp.facilities.map(storedFacility))],
    // Details that a phone stored before there were counts read as 0, and must lose to the card.
    changeCount: Math.max(camp.changeCount, 1),
  };
}

async function alsoWrite(tx: Transaction, camp: Camp): Promise<void> {
  const owner = await readOne(tx, users.doc(camp.ownerId));
  if (owner) updateHiddenCampIds(tx, owner, camp);
  if (camp.status === "published") {
    tx.set(clearances.doc(camp.id), clearanceOf(camp), { merge: true });
  }
}
