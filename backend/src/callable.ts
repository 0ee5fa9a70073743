import {
  CALLS,
  FUNCTIONS_REGION,
  Problem,
  problemOfMessage,
  type CallData,
  type CallName,
  type CallResult,
} from "@mashta/domain";
import type { DecodedIdToken } from "firebase-admin/auth";
import { onCall, type CallableOptions } from "firebase-functions/https";
import type { z } from "zod";
import { refusalOf } from "./refusal";

const DEFAULTS = { region: FUNCTIONS_REGION, memory: "512MiB", maxInstances: 10 } as const;

type Handler<Name extends CallName> = (
  uid: string,
  data: CallData<Name>,
  token: DecodedIdToken,
) => Promise<CallResult<Name>>;

// Seen through this type, a call's name tells TypeScript what its schema returns.
const CONTRACT: { [Name in CallName]: { input: z.ZodType<CallData<Name>> } } = CALLS;

/** A function for signed-in users that takes what `CALLS[name]` says, and refuses with a code. */
export function callable<Name extends CallName>(
  name: Name,
  handler: Handler<Name>,
  options: CallableOptions<unknown> = {},
) {
  return onCall({ ...DEFAULTS, ...options }, async ({ auth, data }) => {
    try {
      if (!auth) throw new Problem("signInRequired");
      const parsed = CONTRACT[name].input.safeParse(data);
      if (!parsed.success) throw new Problem(problemOfMessage(parsed.error.issues[0]?.message));
      return await handler(auth.uid, parsed.data, auth.token);
    } catch (error) {
      throw error instanceof Problem ? refusalOf(error) : error;
    }
  });
}
