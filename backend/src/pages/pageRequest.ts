import { unescape } from "node:querystring";
import { languageSchema, latinDigits } from "@mashta/domain";
import { loadTexts } from "@mashta/texts";
import type { HttpsFunction, Request } from "firebase-functions/https";
import { createInstance } from "i18next";
import { campPage } from "./campPage";
import { CONTENT_SECURITY_POLICY, renderPage } from "./layout";
import type { Page, PageContext, PageSettings } from "./page";
import { accountDeletionPage, notListedPage, termsPage } from "./textPages";

type Response = Parameters<HttpsFunction>[1];

const HEADERS = {
  "Content-Security-Policy": CONTENT_SECURITY_POLICY,
  "X-Content-Type-Options": "nosniff",
  "Referrer-Policy": "no-referrer",
  // A camp that a supervisor hides must leave its page at once.
  "Cache-Control": "no-cache",
};

const i18n = createInstance();
const textsLoaded = loadTexts(i18n, "ar");

/** Serves /{language}/camp/{number}, /{language}/terms and /{language}/delete-account. */
export async function handlePageRequest(
  request: Request,
  response: Response,
  settings: PageSettings,
) {
  response.set(HEADERS);
  if (request.method !== "GET" && request.method !== "HEAD") {
    response.set("Allow", "GET, HEAD").sendStatus(405);
    return;
  }

  await textsLoaded;
  const { language, route } = parsePath(request.path);
  const context = { ...settings, language, t: i18n.getFixedT(language) };
  const page = await pageAt(route, context);
  response
    .status(page.status)
    .type("html")
    .send(renderPage(context, route, page));
}

/** Links get retyped, with capitals, Arabic digits, no language or a full stop at the end. */
function parsePath(path: string) {
  const typed = latinDigits(unescape(path)).toLowerCase();
  const parts = typed
    .replace(/[.,،!)]$/, "")
    .split("/")
    .filter(Boolean);
  const language = languageSchema.safeParse(parts[0]).data;
  return { language: language ?? "ar", route: parts.slice(language ? 1 : 0).join("/") };
}

async function pageAt(route: string, context: PageContext): Promise<Page> {
  if (route === "terms") return termsPage(context);
  if (route === "delete-account") return accountDeletionPage(context);

  const campNumber = /^camp\/(\d{1,9})$/.exec(route)?.[1];
  return campNumber ? await campPage(context, Number(campNumber)) : notListedPage(context);
}
