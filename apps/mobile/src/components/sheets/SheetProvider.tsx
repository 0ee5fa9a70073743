import { useFocusEffect } from "@react-navigation/native";
import {
  useCallback,
  useMemo,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { SheetContext, type AtStake, type Sheets } from "../../context/SheetContext";
import { BottomSheet } from "./BottomSheet";
import { DiscardTextQuestion } from "./DiscardTextQuestion";

/** `isClosing` is true while the person is asked about the text that closing would lose. */
type Shown = { content: ReactElement; turn: number; isClosing?: boolean };

/**
 * A screen's one bottom sheet. Opening another swaps the content, because iOS will not present a
 * modal while the last one is still closing.
 */
export function SheetProvider({ children }: PropsWithChildren) {
  const [shown, setShown] = useState<Shown | null>(null);
  const atStake = useRef<AtStake>(null);
  const sheets = useMemo<Sheets>(
    () => ({
      open: (content) => setShown((last) => ({ content, turn: (last?.turn ?? 0) + 1 })),
      close: () => setShown(null),
      cancel: () => {
        if (atStake.current === null) setShown(null);
        if (atStake.current === "text") setShown((last) => last && { ...last, isClosing: true });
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
          <View key={shown.turn} style={shown.isClosing ? styles.hidden : styles.content}>
            {shown.content}
          </View>
          {shown.isClosing && (
            <DiscardTextQuestion
              onDiscard={sheets.close}
              onKeepEditing={() => setShown({ ...shown, isClosing: false })}
            />
          )}
        </BottomSheet>
      )}
    </SheetContext>
  );
}

const styles = StyleSheet.create({
  content: { flexShrink: 1 },
  hidden: { display: "none" },
});
