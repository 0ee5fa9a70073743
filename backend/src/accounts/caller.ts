import { Problem, type Account } from "@mashta/domain";
import type { Transaction } from "firebase-admin/firestore";
import { users } from "../collections";
import { readOne } from "../database";

/** Every call starts here, because a deleted user's token stays valid for an hour. */
export async function readCaller(tx: Transaction, uid: string): Promise<Account> {
  return requireOpenAccount(await readOne(tx, users.doc(uid)));
}

export function requireOpenAccount(account: Account | undefined): Account {
  if (!account || account.deleting) throw new Problem("signInRequired");
  return account;
}

export async function readSupervisor(tx: Transaction, uid: string): Promise<Account> {
  const caller = await readCaller(tx, uid);
  if (caller.role !== "supervisor") throw new Problem("notAllowed");
  return caller;
}
