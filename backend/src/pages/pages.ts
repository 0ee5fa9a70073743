import { FUNCTIONS_REGION } from "@mashta/domain";
import { onRequest } from "firebase-functions/https";
import { contactEmail, pagesUrl } from "./settings";

/** The public web pages: a shared camp, the terms, and how to delete an account. */
export const pages = onRequest(
  { region: FUNCTIONS_REGION, memory: "512MiB", maxInstances: 5, timeoutSeconds: 30 },
  async (request, response) => {
    // Every function loads this file as it starts, and only this one needs the texts and templates.
    const { handlePageRequest } = await import("./pageRequest");
    const settings = { pagesUrl: pagesUrl.value(), contactEmail: contactEmail.value() };
    await handlePageRequest(request, response, settings);
  },
);
