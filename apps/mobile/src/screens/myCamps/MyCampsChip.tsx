import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Badge } from "../../components/controls/Badge";
import { Pill } from "../../components/controls/Chip";
import { Touchable } from "../../components/controls/Touchable";
import { useNewReviewCount } from "../../hooks/useNewReviews";
import { spacing } from "../../theme";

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
      <Pill look="tinted" icon="storefront-outline" label={t("myCamps.title")} />
      <Badge count={count} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badge: { position: "absolute", top: -spacing.xs, end: -spacing.xs },
});
