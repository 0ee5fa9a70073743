import type { Credentials, Language, Registration } from "@mashta/domain";
import { useEffect } from "react";
import { useStore } from "zustand";
import * as accountsApi from "../api/accountsApi";
import * as authApi from "../api/authApi";
import { dropUnsentWork, switchAccount } from "../cache/accountSwitch";
import { replaceQuery } from "../cache/patchQuery";
import { keys } from "../cache/queryKeys";
import { usePhoneCache, useServices } from "../context/appContexts";

/** The signed-in user's id, or null for a guest. */
export function useUid(): string | null {
  return useStore(usePhoneCache().session, (session) => session.uid);
}

export function useFollowSignIn() {
  const { firebase } = useServices();
  const cache = usePhoneCache();
  useEffect(
    () => authApi.watchSignIn(firebase, (uid) => switchAccount(cache, uid)),
    [firebase, cache],
  );
}

export function useSessionActions() {
  const { firebase } = useServices();
  const cache = usePhoneCache();

  async function signOut() {
    await authApi.signOut(firebase);
    switchAccount(cache, null);
    dropUnsentWork(cache);
    cache.session.setState({ workOwner: null });
    cache.preferences.setState({ isPastWelcome: false });
  }

  return {
    signOut,

    signIn: async (credentials: Credentials) => {
      switchAccount(cache, await authApi.signIn(firebase, credentials));
    },

    register: async (registration: Registration) => {
      const account = await authApi.register(firebase, registration);
      switchAccount(cache, account.id);
      replaceQuery(cache.queryClient, keys.account(account.id), account);
    },

    sendResetLink: (email: string, language: Language) =>
      authApi.sendResetLink(firebase, email, language),

    deleteAccount: async (password: string) => {
      await authApi.confirmDeletion(firebase, password);
      // Now, because after a lost answer the person could not sign in again to clear them.
      dropUnsentWork(cache);
      cache.savedCamps.clear();
      try {
        await accountsApi.deleteAccount(firebase);
        await signOut();
        cache.queryClient.removeQueries({ type: "inactive" });
      } finally {
        // Even an interrupted deletion has taken camps and reviews that the phone still shows.
        void cache.queryClient.invalidateQueries();
      }
    },
  };
}
