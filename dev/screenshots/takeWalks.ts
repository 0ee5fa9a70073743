import { languageSchema } from "@mashta/domain";
import { loadTexts } from "@mashta/texts";
import i18next from "i18next";
import path from "node:path";
import type { Browser, ViewportSize } from "playwright-core";
import { openPhone, type Phone } from "./phone";
import { walkAsNewcomer } from "./walks/newcomer";
import { walkAsPioneer } from "./walks/pioneer";
import { walkThroughProfiles } from "./walks/profile";

/** Each walk starts on Welcome, and leaves the data as it found it. */
type Walks = Record<string, (phone: Phone) => Promise<void>>;

export const EMPTY_WALKS: Walks = { pioneer: walkAsPioneer };

export const SAMPLE_WALKS: Walks = {
  newcomer: walkAsNewcomer,
  profile: walkThroughProfiles,
};

type WalkOptions = { previewUrl: string; viewport: ViewportSize; folder: string };

/** Takes every walk in both languages. Returns all that went wrong on the way. */
export async function takeWalks(
  browser: Browser,
  walks: Walks,
  { folder, ...options }: WalkOptions,
) {
  const errors: string[] = [];
  await loadTexts(i18next, "ar");

  for (const language of languageSchema.options) {
    await i18next.changeLanguage(language);
    for (const [name, walk] of Object.entries(walks)) {
      console.log(`Walking: ${name} (${language})…`);
      const fileFor = (shot: string) => path.join(folder, language, `${name}-${shot}.png`);
      const onError = (message: string) => errors.push(`${name} (${language}): ${message}`);
      const phone = await openPhone(browser, { ...options, locale: language, fileFor, onError });
      try {
        await walk(phone);
      } catch (error) {
        onError(String(error));
        await phone.page.screenshot({ path: fileFor("stuck") });
      }
      await phone.page.close();
    }
  }
  return errors;
}
