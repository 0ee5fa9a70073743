import { DEADLINE_MS } from "@mashta/domain";
import { waitFor } from "@testing-library/react-native";
import { phoneFetch } from "./device/network";

const DEADLINES = { ...DEADLINE_MS };

export function restoreAnswers() {
  globalThis.fetch = phoneFetch;
  Object.assign(DEADLINE_MS, DEADLINES);
}

afterEach(restoreAnswers);

/** Requests to that address reach the server, but their answers never come back. */
export function loseAnswersFrom(address: string) {
  let hasArrived = false;
  globalThis.fetch = async (...request) => {
    const response = await phoneFetch(...request);
    if (!String(request[0]).includes(address)) return response;
    hasArrived = true;
    return new Promise<Response>(() => {});
  };
  return { untilArrived: () => waitFor(() => expect(hasArrived).toBe(true)) };
}

/** So that a test need not wait half a minute for a request that hangs. */
export function shortenDeadline(kind: keyof typeof DEADLINE_MS) {
  Object.assign(DEADLINE_MS, { [kind]: 500 });
}

/** For the rest of the test file: a clock that went back would stall timers that are running. */
export function skipDays(days: number) {
  const earlierNow = Date.now;
  Date.now = () => earlierNow() + days * 24 * 60 * 60_000;
}
