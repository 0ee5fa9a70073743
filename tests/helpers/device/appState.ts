import { act } from "@testing-library/react-native";

const listeners = new Set<(state: string) => void>();

export function addAppStateListener(_event: string, listener: (state: string) => void) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

/** The person switches to another app and comes back. */
export async function leaveAndReturn() {
  for (const state of ["background", "active"]) {
    await act(async () => listeners.forEach((listener) => listener(state)));
  }
}
