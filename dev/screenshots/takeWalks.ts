import { languageSchema } from "@mashta/domain";
import { loadTexts } from "@mashta/texts";
import i18next from "i18next";
import path from "node:path";
import type { Browser, ViewportSize } from "playwright-core";
import { openPhone, type Phone } from "./phone";
import { walkCampPage } from "./walks/campPage";
import { walkFinding } from "./walks/finding";
import { walkListing } from "./walks/listing";
import { walkModerating } from "./walks/moderating";
import { walkAsNewcomer } from "./walks/newcomer";
import { walkPhotos } from "./walks/photos";
import { walkAsPioneer } from "./walks/pioneer";
import { walkProfile } from "./walks/profile";
import { walkReviewing } from "./walks/reviewing";

/** Each walk starts on Welcome, and leaves the data as it found it. */
type Walks = Record<string, (phone: Phone) => Promise<void>>;

export const EMPTY_WALKS: Walks = { pioneer: walkAsPioneer };

export const SAMPLE_WALKS: Walks = {
  newcomer: walkAsNewcomer,
  finding: walkFinding,
  campPage: walkCampPage,
  reviewing: walkReviewing,
  listing: walkListing,
  photos: walkPhotos,
  moderating: walkModerating,
  profile: walkProfile,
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
