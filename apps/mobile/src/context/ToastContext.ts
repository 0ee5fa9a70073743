import type { Tone } from "../theme";
import { createRequiredContext } from "./requiredContext";

export type ShowToast = (message: string, tone?: Tone) => void;

export const [ToastContext, useToast] = createRequiredContext<ShowToast>("Toast");
