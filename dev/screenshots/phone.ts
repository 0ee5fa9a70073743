import pTimeout from "p-timeout";
import pWaitFor from "p-wait-for";
import type { Browser, Page, ViewportSize } from "playwright-core";

type Name = string | RegExp;
type Role = Parameters<Page["getByRole"]>[0];

type PhoneOptions = {
  previewUrl: string;
  locale: string;
  viewport: ViewportSize;
  fileFor(shot: string): string;
  onError(message: string): void;
};

/** Longer than the app's fades and slides. */
const ANIMATION_MS = 350;

export type Phone = Awaited<ReturnType<typeof openPhone>>;

/** The preview, freshly installed, and what a person can do with it. */
export async function openPhone(browser: Browser, options: PhoneOptions) {
  const { previewUrl, locale, viewport, fileFor, onError } = options;
  const page = await browser.newPage({ locale, viewport });
  page.on("pageerror", (error) => onError(error.stack ?? error.message));
  page.on("console", (message) => {
    // Some walks cut the signal on purpose.
    if (message.text().includes("ERR_INTERNET_DISCONNECTED")) return;
    if (message.type() === "error") onError(`${message.text()} (${message.location().url})`);
  });

  await addSystemBars(page, viewport);

  let openRequests = 0;
  page.on("request", () => openRequests++);
  page.on("requestfinished", () => openRequests--);
  page.on("requestfailed", () => openRequests--);

  // Of several matches the last is taken: a sheet comes after the screen that it covers.
  const control = (name: Name, role: Role) => page.getByRole(role, { name, exact: true }).last();
  const text = (words: Name) =>
    page.getByText(words, { exact: true }).filter({ visible: true }).last();

  await page.goto(previewUrl);
  return {
    page,
    tap: (name: Name, role: Role = "button") => control(name, role).click(),
    /** For a card, whose name is all of its text. */
    tapText: (words: Name) => text(words).click(),
    fillIn: (label: Name, value: string) =>
      page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(value),
    see: (words: Name) => text(words).waitFor(),
    scrollTo: (words: Name) =>
      text(words).evaluate((element) => element.scrollIntoView({ block: "center" })),

    async waitOutToast(words: string) {
      await text(words).waitFor();
      await text(words).waitFor({ state: "hidden" });
    },

    async shoot(shot: string) {
      await page.getByRole("progressbar").first().waitFor({ state: "hidden" });
      await page.waitForTimeout(ANIMATION_MS);
      await pTimeout(
        pWaitFor(() => openRequests === 0),
        { milliseconds: 60_000 },
      );
      await page.screenshot({ path: fileFor(shot), animations: "disabled" });
    },
  };
}

/** Takes the room of an iPhone's status bar and home bar, so that content under them shows up. */
async function addSystemBars(page: Page, { height }: ViewportSize) {
  const insets = height > 800 ? { top: 47, bottom: 34 } : { top: 20 };
  const devTools = await page.context().newCDPSession(page);
  await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets });
}
