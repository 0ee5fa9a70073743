import { useCallback, useEffect, useState, type PropsWithChildren } from "react";
import { ToastContext, type ShowToast } from "../../context/ToastContext";
import { Toast, type ToastProps } from "./Toast";

const SHOWN_FOR_MS = { primary: 3_000, warning: 6_000, error: 6_000 };

export function ToastProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<ToastProps | null>(null);
  const show = useCallback<ShowToast>(
    (message, tone = "primary") => setToast({ message, tone }),
    [],
  );

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), SHOWN_FOR_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={show}>
      {children}
      {toast && <Toast {...toast} />}
    </ToastContext>
  );
}
