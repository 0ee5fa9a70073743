import { useNavigation } from "@react-navigation/native";
import { usePhoneCache } from "../context/appContexts";
import { only } from "./routes";

/** Moves on from Welcome, Sign in or Register. */
export function useEnterApp({ returnsBack } = { returnsBack: false }) {
  const navigation = useNavigation();
  const { preferences, session } = usePhoneCache();
  return () => {
    preferences.setState({ isPastWelcome: true });
    session.setState({ endedBy: null });
    if (!returnsBack) navigation.reset(only("CampList"));
    else if (navigation.isFocused()) navigation.goBack();
  };
}
