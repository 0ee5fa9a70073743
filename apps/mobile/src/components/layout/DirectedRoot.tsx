import type { PropsWithChildren } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useLanguage } from "../../hooks/useLanguage";

/** The root of the app, and of each modal: a modal inherits neither direction nor gestures. */
export function DirectedRoot({ children }: PropsWithChildren) {
  const { direction } = useLanguage();
  return <GestureHandlerRootView style={{ flex: 1, direction }}>{children}</GestureHandlerRootView>;
}
