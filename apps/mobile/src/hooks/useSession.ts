import { problemOf, type Credentials, type Language, type Registration } from "@mashta/domain";
import { useEffect } from "react";
import { useStore } from "zustand";
import * as accountsApi from "../api/accountsApi";
import * as authApi from "../api/authApi";
import { register } from "../api/registration";
import { endSession, startSession } from "../cache/accountSwitch";
import { replaceQuery } from "../cache/patchQuery";
import type { PhoneCache } from "../cache/phoneCache";
import { keys } from "../cache/queryKeys";
import { usePhoneCache, useServices } from "../context/appContexts";
import type { FirebaseHandles } from "../services/firebase";

/** The signed-in user's id, or null for a guest. */
export function useUid(): string | null {
  return useStore(usePhoneCache().session, (session) => session.uid);
}

/** What ended the last session, until the person has chosen again on Welcome. */
export function useSessionEndedBy() {
  return useStore(usePhoneCache().session, (session) => session.endedBy);
}

function startSessionIfSignedIn(firebase: FirebaseHandles, cache: PhoneCache) {
  const user = authApi.currentUser(firebase);
  if (user) startSession(cache, user.uid);
}

/** Follows Auth when it restores a sign-in, and when it ends one by itself. */
export function useFollowSignIn() {
  const { firebase } = useServices();
  const cache = usePhoneCache();

  useEffect(() => {
    void authApi.waitForStoredSignIn(firebase).then(() => startSessionIfSignedIn(firebase, cache));

    return authApi.watchSignOut(firebase, () => {
      const { uid } = cache.session.getState();
      if (uid === null) return;
      const hasNoAccount = cache.queryClient.getQueryData(keys.account(uid)) === null;
      endSession(cache, hasNoAccount ? "deletion" : "expiry");
    });
  }, [firebase, cache]);
}

export function useSessionActions() {
  const { firebase } = useServices();
  const cache = usePhoneCache();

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
      startSession(cache, await authApi.signIn(firebase, credentials, signal));
    },

    register: async (registration: Registration, signal: AbortSignal) => {
      // A registration that was cut halfway signs in too, and its account is finished later.
      const account = await register(firebase, registration, signal).finally(() =>
        startSessionIfSignedIn(firebase, cache),
      );
      replaceQuery(cache.queryClient, keys.account(account.id), account);
      return account;
    },

    signOut: async () => {
      endSession(cache, "signOut");
      await authApi.signOut(firebase);
    },

    sendResetLink: (email: string, language: Language) =>
      authApi.sendResetLink(firebase, email, language),

    deleteAccount: async (password: string) => {
      await confirmDeletion(password);
      await accountsApi.deleteAccount(firebase);
      endSession(cache, "deletion");
      await authApi.signOut(firebase);
    },
  };
}
