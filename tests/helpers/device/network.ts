import { act } from "@testing-library/react-native";

/** When it is "failing" or "hanging", the phone still believes that it is connected. */
export type Signal = "online" | "offline" | "failing" | "hanging";

let signal: Signal = "online";
const listeners = new Set<(state: object) => void>();
const netInfoState = () => ({ isConnected: signal !== "offline" });

export async function setSignal(next: Signal) {
  signal = next;
  await act(async () => listeners.forEach((listener) => listener(netInfoState())));
}

const nodeFetch = fetch;

export type Interceptor = {
  text: string;
  intercept: (send: () => Promise<Response>) => Promise<Response>;
};

/** What `interruptions.ts` has put between the phone and the server. */
export const interceptors = new Set<Interceptor>();

/** Node's own `fetch`, over the signal that the test has set. */
export function phoneFetch(url: RequestInfo | URL, init?: RequestInit) {
  const send = () => nodeFetch(url, init);
  if (String(url).startsWith("data:")) return send();
  if (signal === "hanging") return new Promise<Response>(() => {});
  if (signal !== "online") return Promise.reject(new TypeError("Network request failed"));

  const interceptor = [...interceptors].find(({ text }) => `${url} ${init?.body}`.includes(text));
  return interceptor ? interceptor.intercept(send) : send();
}

const netInfo = {
  configure() {},
  refresh: async () => netInfoState(),
  addEventListener(listener: (state: object) => void) {
    listeners.add(listener);
    listener(netInfoState());
    return () => listeners.delete(listener);
  },
};

export const netInfoModule = { __esModule: true, default: netInfo, ...netInfo };
