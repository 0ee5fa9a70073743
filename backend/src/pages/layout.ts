import { createHash } from "node:crypto";
import Mustache from "mustache";
import { ICONS, LOGO } from "./artwork";
import type { Page, PageContext } from "./page";
import { STYLESHEET } from "./stylesheet";

const stylesheetHash = createHash("sha256").update(STYLESHEET).digest("base64");

/** Allows our one stylesheet, our own photos and the logo, and nothing else. */
export const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  `style-src 'sha256-${stylesheetHash}'`,
  "img-src 'self' data:",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join("; ");

// The preview's addresses hold nothing that users wrote. They are left unescaped, because Mustache
// would turn each "/" into an entity, which a chat app's crawler may not decode.
const LAYOUT = `<!doctype html>
<html lang="{{language}}" dir="{{direction}}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{title}} · {{appName}}</title>
    <meta name="description" content="{{description}}">
    <meta property="og:type" content="website">
    <meta property="og:site_name" content="{{appName}}">
    <meta property="og:title" content="{{title}}">
    <meta property="og:description" content="{{description}}">
    {{#preview}}
    <meta property="og:url" content="{{{url}}}">
    {{#image}}<meta property="og:image" content="{{{image}}}">{{/image}}
    <meta name="twitter:card" content="summary_large_image">
    {{/preview}}
    <link rel="icon" href="${LOGO}">
    <style>{{{stylesheet}}}</style>
  </head>
  <body>
    <header>
      <span class="brand"><img src="${LOGO}" alt="" width="32" height="32">{{appName}}</span>
      {{#translation}}<a href="{{href}}" lang="{{language}}">{{label}}</a>{{/translation}}
    </header>
    <main>{{{content}}}</main>
    <footer>{{#footerLinks}}<a href="{{href}}">{{label}}</a>{{/footerLinks}}</footer>
  </body>
</html>`;

export function renderPage(context: PageContext, route: string, page: Page): string {
  const { t, language } = context;
  const otherLanguage = language === "ar" ? "en" : "ar";
  const root = new URL(context.pagesUrl).pathname;

  return Mustache.render(LAYOUT, {
    language,
    direction: language === "ar" ? "rtl" : "ltr",
    appName: t("common.appName"),
    title: page.title,
    description: page.description,
    preview: page.preview,
    stylesheet: STYLESHEET,
    content: Mustache.render(page.template, page.view, ICONS),
    translation: page.status === 200 && {
      href: `${root}/${otherLanguage}/${route}`,
      language: otherLanguage,
      label: t("web.otherLanguage"),
    },
    footerLinks: [
      { href: `${root}/${language}/terms`, label: t("terms.title") },
      { href: `${root}/${language}/delete-account`, label: t("profile.delete") },
    ],
  });
}
