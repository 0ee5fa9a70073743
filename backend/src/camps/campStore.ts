import { isDeepStrictEqual } from "node:util";
import { statusOf, type Camp } from "@mashta/domain";
import type { Transaction } from "firebase-admin/firestore";
import { camps } from "../collections";
import { writeCard } from "./directoryStore";

export type CampChanges = Partial<Omit<Camp, "id" | "status" | "changeCount">>;

/** Camps are written only here, so that the status, the change count and the card always follow. */
export function changeCamp(tx: Transaction, camp: Camp, changes: CampChanges): Camp {
  const fields = { ...camp, ...changes };
  if (isDeepStrictEqual(fields, camp)) return camp;

  const changed = { ...fields, status: statusOf(fields), changeCount: camp.changeCount + 1 };
  tx.set(camps.doc(camp.id), changed);
  if (camp.status === "published" || changed.status === "published") writeCard(tx, changed);
  return changed;
}
