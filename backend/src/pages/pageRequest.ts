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

/** Links are retyped from Snapchat pictures, so capitals and Arabic digits are accepted. */
function parsePath(path: string) {
  const [first, ...rest] = latinDigits(unescape(path)).toLowerCase().split("/").filter(Boolean);
  return { language: languageSchema.catch("ar").parse(first), route: rest.join("/") };
}

async function pageAt(route: string, context: PageContext): Promise<Page> {
  if (route === "terms") return termsPage(context);
  if (route === "delete-account") return accountDeletionPage(context);

  const campNumber = /^camp\/(\d{1,9})$/.exec(route)?.[1];
  return campNumber ? await campPage(context, Number(campNumber)) : notListedPage(context);
}
