import { ScrollView } from "react-native";
import { CampGone } from "../../components/camps/CampGone";
import { Screen, usePagePadding } from "../../components/layout/Screen";
import { useCamp } from "../../hooks/useCamp";
import type { ScreenProps } from "../../navigation/routes";
import { ReviewsSection } from "./ReviewsSection";

export function AllReviewsScreen({ route }: ScreenProps<"AllReviews">) {
  const { camp } = useCamp(route.params.campId);
  const padding = usePagePadding();
  if (camp === null) return <CampGone />;

  return (
    <Screen title={camp?.name ?? ""}>
      <ScrollView contentContainerStyle={padding}>
        {camp && <ReviewsSection camp={camp} />}
      </ScrollView>
    </Screen>
  );
}
