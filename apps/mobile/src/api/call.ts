import { CALLS, Problem, type CallInput, type CallName, type CallResult } from "@mashta/domain";
import { httpsCallable } from "firebase/functions";
import type { z } from "zod";
import type { FirebaseHandles } from "../services/firebase";
import { freshToken, request } from "../services/network";

const CONTRACT: { [Name in CallName]: { output: z.ZodType<CallResult<Name>> } } = CALLS;

export async function call<Name extends CallName>(
  { auth, functions }: FirebaseHandles,
  name: Name,
  input: CallInput<Name>,
): Promise<CallResult<Name>> {
  await freshToken(auth);
  const uid = auth.currentUser?.uid;
  return request("call", async () => {
    const { data } = await httpsCallable(functions, name)(input);
    // A response that comes after sign-out would put private data back on the phone.
    if (auth.currentUser?.uid !== uid) throw new Problem("signInRequired");
    return CONTRACT[name].output.parse(data);
  });
}
