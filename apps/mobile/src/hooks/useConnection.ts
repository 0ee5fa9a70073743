import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { useEffect, useSyncExternalStore } from "react";
import { AppState } from "react-native";

/** Tells React Query when the network, or the app itself, goes and comes back. */
export function useFollowConnection() {
  useEffect(() => {
    // NetInfo says null until it knows, and that must not refuse anything.
    return NetInfo.addEventListener(({ isConnected }) =>
      onlineManager.setOnline(isConnected !== false),
    );
  }, []);

  useEffect(() => {
    const listener = AppState.addEventListener("change", (state) =>
      focusManager.setFocused(state === "active"),
    );
    return () => listener.remove();
  }, []);
}

const subscribeToOnline = (onChange: () => void) => onlineManager.subscribe(onChange);

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToOnline, () => onlineManager.isOnline());
}
