import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";

/** A signal that aborts when the person leaves the screen. */
export function useLeaveSignal(): AbortSignal {
  const navigation = useNavigation();
  const [controller] = useState(() => new AbortController());
  useEffect(
    () => navigation.addListener("beforeRemove", () => controller.abort()),
    [navigation, controller],
  );
  return controller.signal;
}
