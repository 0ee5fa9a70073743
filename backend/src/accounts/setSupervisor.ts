import { emailFormSchema, type Account, type Role } from "@mashta/domain";
import type { Transaction } from "firebase-admin/firestore";
import { camps, users } from "../collections";
import { readOne, transact } from "../database";
import { findAuthUser } from "./authUser";

/** For the operator: no deployed function leads here. */
export async function setSupervisor(email: string, isSupervisor: boolean): Promise<Account> {
  const address = emailFormSchema.safeParse({ email });
  if (!address.success) throw new Error(`${email} is not an e-mail address.`);
  const user = await findAuthUser(address.data);

  return transact(async (tx) => {
    const account = user && (await readOne(tx, users.doc(user.uid)));
    if (!account) throw new Error(`${email} has no account. Register it in the app first.`);
    if (isSupervisor && account.suspended) {
      throw new Error(`${email} is suspended. Lift the suspension in Moderation first.`);
    }

    const role = isSupervisor ? "supervisor" : await ordinaryRoleOf(tx, account);
    tx.update(users.doc(account.id), { role });
    return { ...account, role };
  });
}

async function ordinaryRoleOf(tx: Transaction, account: Account): Promise<Role> {
  if (account.role !== "supervisor") return account.role;
  const ownCamps = await tx.get(camps.where("ownerId", "==", account.id).limit(1));
  return ownCamps.empty ? "camper" : "manager";
}
