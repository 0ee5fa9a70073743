import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";

/** For a screen with a dark top. Screens stay mounted under others, so it checks the focus. */
export function LightStatusBar() {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}
