import {
  Problem,
  problemOf,
  type Credentials,
  type Language,
  type Registration,
} from "@mashta/domain";
import { useEffect } from "react";
import { useStore } from "zustand";
import * as accountsApi from "../api/accountsApi";
import * as authApi from "../api/authApi";
import { register } from "../api/registration";
import { replaceQuery } from "../cache/patchQuery";
import { keys } from "../cache/queryKeys";
import { usePhoneCache, useServices, useStores } from "../context/appContexts";
import type { FirebaseHandles } from "../services/firebase";
import { endSession, startSession } from "../stores/accountSwitch";
import type { Stores } from "../stores/stores";

/** The signed-in user's id, or null for a guest. */
export function useUid(): string | null {
  return useStore(useStores().session, (session) => session.uid);
}

/** What ended the last session, until the person has chosen again on Welcome. */
export function useSessionEndedBy() {
  return useStore(useStores().session, (session) => session.endedBy);
}

/** For a sign-in that Auth has and the session lacks: starts the session, or signs out again. */
async function settleSignIn(
  firebase: FirebaseHandles,
  stores: Stores,
  { isWanted }: { isWanted: boolean },
) {
  const user = authApi.currentUser(firebase);
  if (!user || user.uid === stores.session.getState().uid) return;
  if (isWanted) startSession(stores, user.uid);
  else await authApi.signOut(firebase);
}

/** Ends a stored sign-in that has no session, and the session when Auth ends its sign-in. */
export function useFollowSignIn() {
  const { firebase } = useServices();
  const { queryClient } = usePhoneCache();
  const stores = useStores();

  useEffect(() => {
    // On a bad signal Auth takes up to a minute to sign out, and the app may be killed first.
    void authApi
      .waitForStoredSignIn(firebase)
      .then(() => settleSignIn(firebase, stores, { isWanted: false }));

    return authApi.watchSignOut(firebase, () => {
      const { uid } = stores.session.getState();
      if (uid === null) return;
      const hasNoAccount = queryClient.getQueryData(keys.account(uid)) === null;
      endSession(stores, hasNoAccount ? "deletion" : "expiry");
    });
  }, [firebase, queryClient, stores]);
}

export function useSessionActions() {
  const { firebase } = useServices();
  const { queryClient } = usePhoneCache();
  const stores = useStores();

  async function confirmDeletion(password: string) {
    try {
      await authApi.confirmPassword(firebase, password);
    } catch (error) {
      // After a deletion whose response was lost, there is no password left to confirm.
      const uid = authApi.currentUser(firebase)?.uid;
      if (!uid || problemOf(error) === "offline") throw error;
      if (await accountsApi.fetchAccount(firebase, uid)) throw error;
    }
  }

  return {
    signIn: async (credentials: Credentials, signal: AbortSignal) => {
      const uid = await authApi.signIn(firebase, credentials, signal);
      startSession(stores, uid);
      // Waiting for the account to load would leave Saved empty on a weak signal.
      stores.savedCamps.moveFromGuestTo(uid);
    },

    register: async (registration: Registration, signal: AbortSignal) => {
      // A registration that was cut halfway signs in too, and its account is finished later.
      const account = await register(firebase, registration, signal).finally(() =>
        settleSignIn(firebase, stores, { isWanted: !signal.aborted }),
      );
      if (stores.session.getState().uid !== account.id) throw new Problem("signInRequired");
      replaceQuery(queryClient, keys.account(account.id), account);
      return account;
    },

    signOut: async () => {
      endSession(stores, "signOut");
      await authApi.signOut(firebase);
    },

    sendResetLink: (email: string, language: Language) =>
      authApi.sendResetLink(firebase, email, language),

    deleteAccount: async (password: string) => {
      await confirmDeletion(password);
      await accountsApi.deleteAccount(firebase);
      endSession(stores, "deletion");
      await authApi.signOut(firebase);
    },
  };
}
