import { useIsFocused, useNavigation, useRoute } from "@react-navigation/native";
import { useEffect } from "react";
import { useIsAccountUnfinished } from "../hooks/useAccount";
import { useSessionEndedBy } from "../hooks/useSession";
import { only } from "./routes";

/** `AccountGate` redirects only from these, so it never interrupts a camp's page or its editor. */
export const GATED_SCREENS = [
  "CampList",
  "Profile",
  "MyCamps",
  "Moderation",
  "Blocked",
  "FinishAccount",
];

/** Leads to Welcome when the session has ended, and asks for an unfinished account to be finished. */
export function AccountGate() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isFinishing = useRoute().name === "FinishAccount";
  const hasEnded = useSessionEndedBy() !== null;
  const mustFinish = useIsAccountUnfinished() && !isFinishing;

  useEffect(() => {
    if (!isFocused) return;
    if (hasEnded) navigation.reset(only("Welcome"));
    else if (mustFinish) navigation.reset(only("FinishAccount"));
  }, [navigation, isFocused, hasEnded, mustFinish]);

  return null;
}
