import type { Language } from "@mashta/domain";
import type { TFunction } from "i18next";

export type PageSettings = { pagesUrl: string; contactEmail: string };

export type PageContext = PageSettings & { language: Language; t: TFunction };

export type Page = {
  status: 200 | 404;
  /** For the browser's tab, and with `description` and `preview` for a chat app's link preview. */
  title: string;
  description: string;
  preview?: { url: string; image: string | undefined };
  /** A Mustache template for the page's content, and the values that it is filled with. */
  template: string;
  view: object;
};
