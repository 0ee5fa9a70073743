import { setLogLevel } from "firebase/firestore/lite";
import type { World } from "./world";

export const SUPERVISORS = ["supervisor", "otherSupervisor"];
export const EVERYBODY = [
  "guest",
  "camper",
  "author",
  "owner",
  "otherManager",
  "suspended",
  ...SUPERVISORS,
];

// The SDK logs each refusal, and these tests mean most requests to be refused.
setLogLevel("silent");

export async function isAllowed(request: Promise<unknown>) {
  try {
    await request;
    return true;
  } catch (error) {
    // The SDK's code, or the problem that the app turns it into.
    if (error.code !== "permission-denied" && error.code !== "notAllowed") throw error;
    return false;
  }
}

/** The names of the people whose request the rules allow. */
export async function whoIsAllowed({ people }: World, request: (person) => Promise<unknown>) {
  const allowed = [];
  // In turn, because the emulator can fail one of several simultaneous writes to a document.
  for (const name of EVERYBODY) {
    if (await isAllowed(request(people[name]))) allowed.push(name);
  }
  return allowed;
}
