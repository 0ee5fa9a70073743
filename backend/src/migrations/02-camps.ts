import { campSchema, normalizeName, storedFacility, type Camp } from "@mashta/domain";
import { FieldValue, type Transaction } from "firebase-admin/firestore";
import { clearances, users } from "../collections";
import { clearanceOf } from "../moderation/holds";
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
  };
}

function alsoWrite(tx: Transaction, camp: Camp): void {
  if (camp.status === "published") {
    tx.set(clearances.doc(camp.id), clearanceOf(camp), { merge: true });
  }
  const hiddenCampIds =
    camp.hiddenBy === "supervisor"
      ? FieldValue.arrayUnion(camp.id)
      : FieldValue.arrayRemove(camp.id);
  tx.update(users.doc(camp.ownerId), { hiddenCampIds });
}
