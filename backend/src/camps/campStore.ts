import { isDeepStrictEqual } from "node:util";
import { identityOf, statusOf, type Camp } from "@mashta/domain";
import type { Transaction } from "firebase-admin/firestore";
import { camps } from "../collections";
import { writeCard } from "./directoryStore";

export type CampChanges = Partial<Omit<Camp, "id" | "status" | "listedAt" | "changeCount">>;

/** Camps are written only here, so that their derived fields and their cards always follow. */
export function changeCamp(tx: Transaction, camp: Camp, changes: CampChanges): Camp {
  const fields = { ...camp, ...changes };
  if (isDeepStrictEqual(fields, camp)) return camp;

  const changed = { ...fields, status: statusOf(fields), changeCount: camp.changeCount + 1 };
  if (!isDeepStrictEqual(identityOf(changed), identityOf(camp))) changed.listedAt = null;
  if (changed.status === "published") changed.listedAt ??= Date.now();

  tx.set(camps.doc(camp.id), changed);
  if (camp.status === "published" || changed.status === "published") writeCard(tx, changed);
  return changed;
}
