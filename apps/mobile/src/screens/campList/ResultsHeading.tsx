import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Chip } from "../../components/controls/Chip";
import { Column, Wrap } from "../../components/layout/containers";
import { Notice } from "../../components/feedback/Notice";
import { Caption, Heading } from "../../components/controls/Text";
import { useRoom } from "../../components/layout/useRoom";
import { useFinder } from "../../context/FinderContext";
import { useAccount } from "../../hooks/useAccount";
import { MapChip } from "./MapChip";

export function ResultsHeading({ count, isPartial }: { count: number; isPartial?: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { filters } = useFinder();
  const { isNarrow } = useRoom();
  const role = useAccount().data?.role;

  return (
    <Column>
      <Wrap>
        <View style={styles.count}>
          {count > 0 && <Heading>{t("list.count", { count })}</Heading>}
        </View>
        {isNarrow && count > 0 && <MapChip />}
        {role === "manager" && (
          <Chip
            look="tinted"
            icon="storefront-outline"
            label={t("myCamps.title")}
            onPress={() => navigation.navigate("MyCamps")}
          />
        )}
        {role === "supervisor" && (
          <Chip
            look="tinted"
            icon="shield-outline"
            label={t("moderation.title")}
            onPress={() => navigation.navigate("Moderation")}
          />
        )}
      </Wrap>
      {count > 0 && filters.priceDay === "weekend" && <Caption>{t("list.weekendPrices")}</Caption>}
      {isPartial && <Notice tone="warning" message={t("list.partial")} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  count: { flexGrow: 1 },
});
