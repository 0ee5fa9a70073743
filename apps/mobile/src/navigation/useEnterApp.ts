import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useStores } from "../context/appContexts";
import { only } from "./routes";

/** Moves on from Welcome, Sign in or Register. */
export function useEnterApp({ returnsBack } = { returnsBack: false }) {
  const navigation = useNavigation();
  const { preferences, session } = useStores();
  const [ownerBefore] = useState(session.getState().workOwner);

  return () => {
    // The screens underneath may hold the work of an account whose sign-in expired.
    const isSomebodyElse = ownerBefore !== null && ownerBefore !== session.getState().uid;
    preferences.setState({ isPastWelcome: true });
    session.setState({ endedBy: null });
    if (!returnsBack || isSomebodyElse) navigation.reset(only("CampList"));
    else if (navigation.isFocused()) navigation.goBack();
  };
}
