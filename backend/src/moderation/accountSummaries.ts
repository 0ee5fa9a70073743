import type { Account, AccountSummary, CallData } from "@mashta/domain";
import { readSupervisor } from "../accounts/caller";
import { users } from "../collections";
import { transact } from "../database";

/** Supervisors cannot read `users`, which holds e-mail addresses and blocks. They ask here. */
export async function describeAccounts(uid: string, { userIds }: CallData<"describeAccounts">) {
  await transact((tx) => readSupervisor(tx, uid));

  const snapshots = await Promise.all([...new Set(userIds)].map((id) => users.doc(id).get()));
  return snapshots.flatMap((snapshot) => snapshot.data() ?? []).map(summaryOf);
}

function summaryOf(account: Account): AccountSummary {
  const { id, displayName, role, createdAt, suspended, hiddenCampIds } = account;
  return {
    id,
    displayName,
    role,
    createdAt,
    suspended: suspended !== null,
    hiddenCampCount: hiddenCampIds.length,
  };
}
