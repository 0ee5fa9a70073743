import { z } from "zod";
import { openPersistedStore } from "./persistedStore";

const sessionSchema = z.object({
  /** Who is signed in. Auth can take a minute to say so on a bad signal, so the app keeps a copy. */
  uid: z.string().nullable(),
  /** Whose queued photos and unsaved forms are on the phone. It outlasts a sign-in that expires. */
  workOwner: z.string().nullable(),
  /** What ended the last session. Welcome explains it, and clears it when the person moves on. */
  endedBy: z.enum(["signOut", "expiry", "deletion"]).nullable().default(null),
});
export type Session = z.infer<typeof sessionSchema>;

export function openSession() {
  return openPersistedStore<Session>({
    key: "mashta.session",
    version: 1,
    schema: sessionSchema,
    empty: { uid: null, workOwner: null, endedBy: null },
  });
}
