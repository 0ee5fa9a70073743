import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { useEffect, useSyncExternalStore } from "react";
import { AppState } from "react-native";

/** Tells React Query when the network, or the app itself, goes and comes back. */
export function useFollowConnection() {
  useEffect(() => {
    // Otherwise iOS polls a Google server every minute, for a result that the app does not use.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    // NetInfo says null until it knows, and that must not refuse anything.
    return NetInfo.addEventListener(({ isConnected }) =>
      onlineManager.setOnline(isConnected !== false),
    );
  }, []);

  useEffect(() => {
    const listener = AppState.addEventListener("change", (state) => {
      // On iOS, NetInfo misses what changes while the app is in the background.
      if (state === "active") void NetInfo.refresh();
      focusManager.setFocused(state === "active");
    });
    return () => listener.remove();
  }, []);
}

const subscribeToOnline = (onChange: () => void) => onlineManager.subscribe(onChange);

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToOnline, () => onlineManager.isOnline());
}
