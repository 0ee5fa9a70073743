import { Problem, type Account, type Camp } from "@mashta/domain";
import type { Transaction } from "firebase-admin/firestore";
import { camps } from "../collections";
import { readOne } from "../database";

/** The same rule as `mayReadCamp` in firestore.rules. */
export function mayReadCamp(reader: Account, camp: Camp): boolean {
  return (
    camp.status === "published" ||
    camp.ownerId === reader.id ||
    (camp.status === "hidden" && reader.role === "supervisor")
  );
}

function requireReadableCamp(caller: Account, camp: Camp | undefined): Camp {
  if (!camp || camp.deleting || !mayReadCamp(caller, camp)) throw new Problem("campGone");
  return camp;
}

export function requireOwnCamp(caller: Account, found: Camp | undefined): Camp {
  const camp = requireReadableCamp(caller, found);
  if (camp.ownerId !== caller.id) throw new Problem("notAllowed");
  return camp;
}

export async function readCamp(tx: Transaction, caller: Account, campId: string): Promise<Camp> {
  return requireReadableCamp(caller, await readOne(tx, camps.doc(campId)));
}

export async function readOwnCamp(tx: Transaction, caller: Account, campId: string): Promise<Camp> {
  return requireOwnCamp(caller, await readOne(tx, camps.doc(campId)));
}
