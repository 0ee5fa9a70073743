import { focusManager, onlineManager } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";

const RETRY_EVERY_MS = 15_000;

/** Calls `retry` when the network or the app comes back, and on a timer. */
export function useRetryWhile(isNeeded: boolean, retry: () => unknown) {
  const retryIfOnline = useEffectEvent(() => {
    if (onlineManager.isOnline()) retry();
  });

  useEffect(() => {
    if (!isNeeded) return;
    // A signal can come back without the phone ever having said that it was gone.
    const timer = setInterval(retryIfOnline, RETRY_EVERY_MS);
    const stopFollowingNetwork = onlineManager.subscribe(retryIfOnline);
    const stopFollowingFocus = focusManager.subscribe(retryIfOnline);
    return () => {
      clearInterval(timer);
      stopFollowingNetwork();
      stopFollowingFocus();
    };
  }, [isNeeded]);
}
