import { useNavigation } from "@react-navigation/native";
import { useRefreshCamp } from "../../hooks/useCamp";

export function useOpenReviews(campId: string) {
  const navigation = useNavigation();
  const refreshCamp = useRefreshCamp(campId);

  return function openReviews() {
    // The cached reviews may be older than the badge that counted a new one.
    void refreshCamp();
    navigation.navigate("AllReviews", { campId });
  };
}
