import { createContext } from "react";
import type { Tone } from "../theme";
import { createRequiredContext } from "./requiredContext";

export type ToastContent = { message: string; tone: Tone };
export type ShowToast = (message: string, tone?: Tone) => void;

export const [ToastContext, useToast] = createRequiredContext<ShowToast>("Toast");

/** A context of its own, so that a toast does not re-render the components that can show one. */
export const CurrentToastContext = createContext<ToastContent | null>(null);
