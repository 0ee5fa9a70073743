import type { PropsWithChildren } from "react";
import { Modal } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { ColorName } from "../../theme";
import { Toast } from "../feedback/Toast";
import { AboveKeyboard, Fill } from "./containers";
import { DirectedRoot } from "./DirectedRoot";

type OverlayProps = PropsWithChildren<{ color: ColorName; onClose: () => void }>;

/** Covers the whole screen. Android's back button closes it. */
export function Overlay({ color, onClose, children }: OverlayProps) {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <DirectedRoot>
        <AboveKeyboard color={color}>
          {/* A sheet hides the page's toast. At the top, this one leaves the sheet in place. */}
          <Toast style={{ marginTop: insets.top }} />
          <Fill>{children}</Fill>
        </AboveKeyboard>
      </DirectedRoot>
    </Modal>
  );
}
