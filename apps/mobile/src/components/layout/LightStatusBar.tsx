import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";

/** For a screen with a dark top. Screens stay mounted under others, so it applies only in front. */
export function LightStatusBar() {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}
