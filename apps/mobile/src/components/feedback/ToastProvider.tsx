import { useCallback, useEffect, useState, type PropsWithChildren } from "react";
import { AccessibilityInfo } from "react-native";
import {
  CurrentToastContext,
  ToastContext,
  type ShowToast,
  type ToastContent,
} from "../../context/ToastContext";

const SHOWN_FOR_MS = { primary: 3_000, warning: 6_000, error: 6_000 };

/** Holds the current toast, so that it outlasts a change of screen. Each `Page` renders it. */
export function ToastProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<ToastContent | null>(null);
  const show = useCallback<ShowToast>(
    (message, tone = "primary") => setToast({ message, tone }),
    [],
  );

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), SHOWN_FOR_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={show}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ToastContext>
  );
}
