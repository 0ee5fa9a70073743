import { cityName, LIMITS, placeOf } from "@mashta/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Caption, Heading } from "../../components/controls/Text";
import { Wrap } from "../../components/layout/containers";
import { ModerationChip } from "../../components/moderation/ModerationChip";
import { useFinder } from "../../context/FinderContext";
import { useAccount } from "../../hooks/useAccount";
import { useLanguage } from "../../hooks/useLanguage";
import { MyCampsChip } from "../myCamps/MyCampsChip";
import { SortChip } from "./SortChip";

export function ResultsHeading({ count }: { count: number }) {
  const { t } = useTranslation();
  const role = useAccount().data?.role;
  const hasResults = count > 0;

  return (
    <View>
      <Wrap style={styles.row}>
        <View style={styles.count}>
          {hasResults && <Heading>{t("list.count", { count })}</Heading>}
        </View>
        {hasResults && <SortChip />}
        {role === "manager" && <MyCampsChip />}
        {role === "supervisor" && <ModerationChip />}
      </Wrap>
      {hasResults && <CityReach />}
    </View>
  );
}

/** Explains why camps of other towns are listed. A city that an owner typed has no radius. */
function CityReach() {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const { city } = useFinder().filters;
  if (city === null || !placeOf(city)) return null;
  return (
    <Caption>
      {t("list.cityReach", { city: cityName(city, language), km: LIMITS.cityRadiusKm })}
    </Caption>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: "flex-end" },
  count: { flexGrow: 1 },
});
