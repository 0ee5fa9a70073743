import { Problem, type Account } from "@mashta/domain";
import type { Transaction } from "firebase-admin/firestore";
import { users } from "../collections";
import { readOne } from "../database";

/** Every write starts here, because a deleted or suspended user still has a valid token. */
export async function readCaller(tx: Transaction, uid: string): Promise<Account> {
  const caller = requireOpenAccount(await readOne(tx, users.doc(uid)));
  if (caller.suspended) throw new Problem("accountSuspended");
  return caller;
}

/** Enough for reading, which a suspended account may still do. */
export function requireOpenAccount(account: Account | undefined): Account {
  if (!account) throw new Problem("accountUnfinished");
  if (account.deleting) throw new Problem("signInRequired");
  return account;
}

export async function readSupervisor(tx: Transaction, uid: string): Promise<Account> {
  const caller = await readCaller(tx, uid);
  if (caller.role !== "supervisor") throw new Problem("notAllowed");
  return caller;
}
