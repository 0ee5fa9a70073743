import { useFocusEffect } from "@react-navigation/native";
import {
  Fragment,
  useCallback,
  useMemo,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from "react";
import { Keyboard } from "react-native";
import { SheetContext, type AtStake, type Sheets } from "../../context/SheetContext";
import { BottomSheet } from "./BottomSheet";

/**
 * A screen's one bottom sheet. Opening another swaps the content, because iOS will not present a
 * modal while the last one is still closing.
 */
export function SheetProvider({ children }: PropsWithChildren) {
  const [shown, setShown] = useState<{ content: ReactElement; turn: number } | null>(null);
  const atStake = useRef<AtStake>(null);
  const sheets = useMemo<Sheets>(
    () => ({
      open: (content) => setShown((last) => ({ content, turn: (last?.turn ?? 0) + 1 })),
      close: () => setShown(null),
      cancel: () => {
        if (atStake.current !== "outcome") setShown(null);
      },
      setAtStake: (now) => {
        atStake.current = now;
      },
    }),
    [],
  );
  const closeOnLeaving = useCallback(() => sheets.close, [sheets]);
  useFocusEffect(closeOnLeaving);

  // People tap beside a field to put the keyboard away, and that must not cost them their text.
  const tapOutside = () => (atStake.current ? Keyboard.dismiss() : sheets.close());

  return (
    <SheetContext value={sheets}>
      {children}
      {shown && (
        <BottomSheet onBack={sheets.cancel} onTapOutside={tapOutside}>
          <Fragment key={shown.turn}>{shown.content}</Fragment>
        </BottomSheet>
      )}
    </SheetContext>
  );
}
