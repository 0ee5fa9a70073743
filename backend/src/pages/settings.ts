import { FUNCTIONS_REGION } from "@mashta/domain";
import { defineString, expr, projectID } from "firebase-functions/params";

export const contactEmail = defineString("CONTACT_EMAIL", {
  description: "The address that people write to when they want their account deleted.",
});

/** A setting, because anyone can forge the Host header of a request. */
export const pagesUrl = defineString("PAGES_URL", {
  description: "The public address of the pages function, with no slash at its end.",
  default: expr`https://${FUNCTIONS_REGION}-${projectID}.cloudfunctions.net/pages`,
});
