import type { PropsWithChildren } from "react";
import { Modal } from "react-native";
import type { ColorName } from "../../theme";
import { DirectedRoot } from "./DirectedRoot";
import { Page } from "./Screen";

type OverlayProps = PropsWithChildren<{ color: ColorName; onClose: () => void }>;

/** Covers the whole screen. Android's back button closes it. */
export function Overlay({ color, onClose, children }: OverlayProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <DirectedRoot>
        <Page color={color}>{children}</Page>
      </DirectedRoot>
    </Modal>
  );
}
