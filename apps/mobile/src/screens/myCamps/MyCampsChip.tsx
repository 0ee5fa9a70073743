import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Pill } from "../../components/controls/Chip";
import { Touchable } from "../../components/controls/Touchable";
import { useNewReviewCount } from "../../hooks/useNewReviews";

/** Opens My camps. Its badge counts the new reviews. */
export function MyCampsChip() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useNewReviewCount();
  return (
    <Touchable
      aria-label={t("myCamps.title")}
      aria-valuetext={count > 0 ? t("myCamps.newReviews", { count }) : undefined}
      onPress={() => navigation.navigate("MyCamps")}
    >
      <Pill look="tinted" icon="storefront-outline" label={t("myCamps.title")} badge={count} />
    </Touchable>
  );
}
