import type { ReactElement } from "react";
import { createRequiredContext } from "./requiredContext";

/** What would be lost if the sheet closed now: the outcome of a write, or typed text. */
export type AtStake = "outcome" | "text" | null;

export type Sheets = {
  open: (content: ReactElement) => void;
  close: () => void;
  /** The person's own Close or Cancel. It does nothing while a write is under way. */
  cancel: () => void;
  setAtStake: (atStake: AtStake) => void;
};

export const [SheetContext, useSheet] = createRequiredContext<Sheets>("Sheet");
