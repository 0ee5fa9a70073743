import { LIMITS, Problem, type Account, type NewAccount } from "@mashta/domain";
import { skipToken, useQuery } from "@tanstack/react-query";
import * as accountsApi from "../api/accountsApi";
import { verifySignIn } from "../api/authApi";
import { finishAccount } from "../api/registration";
import { patchQuery, replaceQuery } from "../cache/patchQuery";
import { keys, PRIVATE } from "../cache/queryKeys";
import { MEMORY_ONLY } from "../cache/queryPersistence";
import { usePhoneCache, useServices } from "../context/appContexts";
import { useUid } from "./useSession";

/** Its data is undefined for a guest, and null for a sign-in whose account was never finished. */
export function useAccount() {
  const { firebase } = useServices();
  const uid = useUid();
  return useQuery({
    queryKey: keys.account(uid),
    queryFn: uid ? () => accountsApi.fetchAccount(firebase, uid) : skipToken,
    // Most screens ask for it, and it seldom changes anywhere but on this phone.
    staleTime: 30 * 60_000,
    refetchOnWindowFocus: "always",
    refetchOnReconnect: "always",
  });
}

/** A deleted account has no document either, so only a sign-in that still exists is unfinished. */
export function useIsAccountUnfinished(): boolean {
  const { firebase } = useServices();
  const { data: account, dataUpdatedAt } = useAccount();
  const { isSuccess: hasSignIn } = useQuery({
    queryKey: [PRIVATE, "signInExists", dataUpdatedAt],
    queryFn: account === null ? () => verifySignIn(firebase).then(() => true) : skipToken,
    gcTime: 0,
    meta: MEMORY_ONLY,
  });
  return account === null && hasSignIn;
}

export function useIsSupervisor(): boolean {
  return useAccount().data?.role === "supervisor";
}

export function useAccountActions() {
  const { firebase } = useServices();
  const { queryClient } = usePhoneCache();
  const show = (account: Account) => replaceQuery(queryClient, keys.account(account.id), account);
  const patch = (uid: string, change: (account: Account) => Partial<Account>) =>
    patchQuery(
      queryClient,
      keys.account(uid),
      (account) => account && { ...account, ...change(account) },
    );

  return {
    finish: async (wanted: NewAccount) => {
      const account = await finishAccount(firebase, wanted);
      show(account);
      return account;
    },

    becomeManager: async () => show(await accountsApi.becomeManager(firebase)),

    changeName: async (account: Account, displayName: string) => {
      await accountsApi.changeName(firebase, account.id, displayName);
      patch(account.id, () => ({ displayName }));
    },

    block: async (account: Account, blockedId: string, name: string) => {
      const blockedCount = Object.keys(account.blockedUsers).length;
      if (blockedCount >= LIMITS.blockedUsers) throw new Problem("tooManyBlocked");
      await accountsApi.blockUser(firebase, account.id, blockedId, name);
      patch(account.id, ({ blockedUsers }) => ({
        blockedUsers: { ...blockedUsers, [blockedId]: name },
      }));
    },

    unblock: async (account: Account, blockedId: string) => {
      await accountsApi.unblockUser(firebase, account.id, blockedId);
      patch(account.id, ({ blockedUsers }) => {
        const others = Object.entries(blockedUsers).filter(([id]) => id !== blockedId);
        return { blockedUsers: Object.fromEntries(others) };
      });
    },
  };
}
