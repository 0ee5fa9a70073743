import { beforeAuthStateChanged, type Auth, type UserCredential } from "firebase/auth";
import { request } from "../services/network";

/** `signal` aborts when the person leaves the screen. */
type Attempt = { auth: Auth; email: string; signal?: AbortSignal };

/** The attempts that have neither finished nor passed their deadline. */
const underWay = new Set<Attempt>();

function isAwaited(auth: Auth, email: string | null): boolean {
  return [...underWay].some(
    (attempt) => attempt.auth === auth && attempt.email === email && !attempt.signal?.aborted,
  );
}

/**
 * Sends a request that signs somebody in, and returns their id. Firebase cannot cancel one, so a
 * response that nobody waits for any more is stopped just before it takes effect.
 */
export async function attemptSignIn(attempt: Attempt, send: () => Promise<UserCredential>) {
  function sendGuarded() {
    const removeGuard = beforeAuthStateChanged(attempt.auth, (user) => {
      if (user && !isAwaited(attempt.auth, user.email))
        throw new Error("The sign-in was given up.");
    });
    return send().finally(removeGuard);
  }

  underWay.add(attempt);
  try {
    return (await request("signIn", sendGuarded)).user.uid;
  } finally {
    underWay.delete(attempt);
  }
}
