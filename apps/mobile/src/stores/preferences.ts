import { languageSchema } from "@mashta/domain";
import { z } from "zod";
import { openPersistedStore } from "./persistedStore";

const preferencesSchema = z.object({
  /** Null until the person picks one; the phone's language is used until then. */
  language: languageSchema.nullable(),
  isPastWelcome: z.boolean(),
  /** The city that the list is filtered by. */
  city: z.string().nullable().default(null),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export function openPreferences() {
  return openPersistedStore<Preferences>({
    key: "mashta.preferences",
    version: 1,
    schema: preferencesSchema,
    empty: { language: null, isPastWelcome: false, city: null },
  });
}
