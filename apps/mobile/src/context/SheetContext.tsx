import { useFocusEffect } from "@react-navigation/native";
import {
  Fragment,
  useCallback,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from "react";
import { BottomSheet } from "../components/BottomSheet";
import { createRequiredContext } from "./requiredContext";

type Sheets = { open: (content: ReactElement) => void; close: () => void };

const [SheetContext, useSheet] = createRequiredContext<Sheets>("Sheet");
export { useSheet };

/**
 * A screen's one bottom sheet. Opening another swaps the content, because iOS will not present a
 * modal while the last one is still closing.
 */
export function SheetProvider({ children }: PropsWithChildren) {
  const [shown, setShown] = useState<{ content: ReactElement; turn: number } | null>(null);
  const sheets = useMemo<Sheets>(
    () => ({
      open: (content) => setShown((last) => ({ content, turn: (last?.turn ?? 0) + 1 })),
      close: () => setShown(null),
    }),
    [],
  );
  const closeOnLeaving = useCallback(() => sheets.close, [sheets]);
  useFocusEffect(closeOnLeaving);

  return (
    <SheetContext value={sheets}>
      {children}
      {shown && (
        <BottomSheet onClose={sheets.close}>
          <Fragment key={shown.turn}>{shown.content}</Fragment>
        </BottomSheet>
      )}
    </SheetContext>
  );
}
