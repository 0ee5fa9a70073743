import { languageSchema } from "@mashta/domain";
import { loadTexts } from "@mashta/texts";
import i18next from "i18next";
import path from "node:path";
import type { Browser, ViewportSize } from "playwright-core";
import { openPhone, type Phone } from "./phone";
import { walkAsCamper } from "./walks/camper";
import { walkAsGuest } from "./walks/guest";
import { walkAsManager } from "./walks/manager";
import { walkAsNewcomer } from "./walks/newcomer";
import { walkAsPioneer } from "./walks/pioneer";
import { walkAsSupervisor } from "./walks/supervisor";

/** Each walk starts on Welcome, and leaves the data as it found it. */
type Walks = Record<string, (phone: Phone) => Promise<void>>;

export const EMPTY_WALKS: Walks = { pioneer: walkAsPioneer };

export const SAMPLE_WALKS: Walks = {
  newcomer: walkAsNewcomer,
  guest: walkAsGuest,
  camper: walkAsCamper,
  manager: walkAsManager,
  supervisor: walkAsSupervisor,
};

type WalkOptions = { previewUrl: string; viewport: ViewportSize; folder: string };

/** Takes every walk in both languages. Answers with all that went wrong on the way. */
export async function takeWalks(
  browser: Browser,
  walks: Walks,
  { folder, ...options }: WalkOptions,
) {
  const errors: string[] = [];
  await loadTexts(i18next, "ar");

  for (const language of languageSchema.options) {
    await i18next.changeLanguage(language);
    for (const [walker, walk] of Object.entries(walks)) {
      console.log(`Walking as a ${walker} (${language})…`);
      const fileFor = (shot: string) => path.join(folder, language, `${walker}-${shot}.png`);
      const onError = (message: string) => errors.push(`${walker} (${language}): ${message}`);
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
