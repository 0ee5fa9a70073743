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

/** Node's own `fetch`, over the signal that the test has set. */
export function phoneFetch(...request: Parameters<typeof fetch>) {
  if (signal === "online" || String(request[0]).startsWith("data:")) return nodeFetch(...request);
  if (signal === "hanging") return new Promise<Response>(() => {});
  return Promise.reject(new TypeError("Network request failed"));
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
