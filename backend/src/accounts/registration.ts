import { Problem, type Account, type NewAccount } from "@mashta/domain";
import { users } from "../collections";
import { readOne, transact } from "../database";
import { findAuthUser } from "./authUser";
import { readCaller, requireOpenAccount } from "./caller";
import { freshDay } from "./dailyLimits";

export function createAccount(uid: string, { displayName, role }: NewAccount): Promise<Account> {
  return transact(async (tx) => {
    const existing = await readOne(tx, users.doc(uid));
    if (existing) return requireOpenAccount(existing);

    // The token alone would let a deleted user come back within the hour.
    const email = (await findAuthUser({ uid }))?.email;
    if (!email) throw new Problem("signInRequired");

    const now = Date.now();
    const account: Account = {
      id: uid,
      email,
      displayName,
      role,
      blockedUsers: {},
      today: freshDay(now),
      hiddenCampIds: [],
      hiddenCampPhones: {},
      suspended: null,
      deleting: false,
      createdAt: now,
    };
    tx.set(users.doc(uid), account);
    return account;
  });
}

export function becomeManager(uid: string): Promise<Account> {
  return transact(async (tx) => {
    const caller = await readCaller(tx, uid);
    if (caller.role !== "camper") return caller;

    tx.update(users.doc(uid), { role: "manager" });
    return { ...caller, role: "manager" };
  });
}
