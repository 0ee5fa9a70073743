import { DEADLINE_MS } from "@mashta/domain";
import { act, screen, waitFor } from "@testing-library/react-native";
import { STATUS_CODES } from "node:http";
import { interceptors, setSignal, type Interceptor } from "./device/network";

// Each helper takes a text to look for in a request's address or body, such as "saveCamp".

function interceptEvery(text: string, intercept: Interceptor["intercept"]) {
  const interceptor = { text, intercept };
  interceptors.add(interceptor);
  return () => void interceptors.delete(interceptor);
}

function interceptNext(text: string, intercept: Interceptor["intercept"]) {
  const stop = interceptEvery(text, (send) => {
    stop();
    return intercept(send);
  });
}

const until = (condition: () => unknown) => waitFor(() => expect(condition()).toBeTruthy());

/** The next such request stalls on its way to the server. `release` lets it land. */
export function holdRequest(text: string) {
  let land: (() => Promise<void>) | undefined;
  interceptNext(text, (send) => new Promise((resolve) => (land = () => send().then(resolve))));

  const untilHeld = () => until(() => land);
  return { untilHeld, release: () => untilHeld().then(() => land()) };
}

/** The next such request reaches the server. Its response is lost, or late if it is released. */
export function holdResponse(text: string) {
  let deliver: (() => void) | undefined;
  interceptNext(text, async (send) => {
    const arrived = await send();
    // Read in full, so that delivering it takes no more real time.
    const response = new Response(await arrived.text(), arrived);
    return new Promise((resolve) => (deliver = () => resolve(response)));
  });

  const untilArrived = () => until(() => deliver);
  return { untilArrived, release: () => untilArrived().then(() => deliver()) };
}

/** Such requests never reach the server, until `stop` is called. */
export function dropRequests(text: string) {
  const fail = () => Promise.reject(new TypeError("Network request failed"));
  return { stop: interceptEvery(text, fail) };
}

/** Such requests get this HTTP status, as from a crashed or overloaded server. */
export function respondWithStatus(text: string, status: number) {
  const body = { error: { message: STATUS_CODES[status] } };
  return { stop: interceptEvery(text, async () => Response.json(body, { status })) };
}

/** Counts such requests from now on. */
export function countRequests(text: string) {
  const counter = { count: 0 };
  interceptEvery(text, (send) => {
    counter.count++;
    return send();
  });
  return counter;
}

/** Moves the phone's clock forward, and runs the timers that come due. */
export function skipSeconds(seconds: number) {
  return act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
}

/** Moves the date forward while the app is closed. */
export function skipDays(days: number) {
  jest.setSystemTime(Date.now() + days * 24 * 60 * 60_000);
}

/** Moves the clock forward until the app has given up on the calls that are under way. */
export function passCallDeadline() {
  return skipSeconds(DEADLINE_MS.call / 1000 + 1);
}

export const OUTCOME_UNKNOWN = /cannot tell whether this went through/;

/** The action's call stalls until the app says that it has given up. `release` lets it land late. */
export async function stall(call: string, action: () => Promise<void>) {
  const request = holdRequest(call);
  await action();
  await request.untilHeld();
  await passCallDeadline();
  await screen.findAllByText(OUTCOME_UNKNOWN);
  return request;
}

/** The action's call reaches the server, and the app gives up waiting for the response. */
export async function loseResponse(call: string, action: () => Promise<void>) {
  const response = holdResponse(call);
  await action();
  await response.untilArrived();
  await passCallDeadline();
}

/**
 * Brings the signal back, and fails unless such a request starts within a second on the phone's
 * clock. Waiting for its result would prove nothing, since the app also retries on timers.
 */
export async function reconnectAndExpectRequest(text: string) {
  const requests = countRequests(text);
  await setSignal("online");
  await skipSeconds(1);
  expect(requests.count).toBeGreaterThan(0);
}
