import type { Language } from "@mashta/domain";

/** Each in its own words, so that it can be found from the other. */
export const LANGUAGE_NAMES: Record<Language, string> = { ar: "العربية", en: "English" };
