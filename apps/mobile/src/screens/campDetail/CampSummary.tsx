import type { KnownCamp } from "@mashta/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Wrap } from "../../components/layout/containers";
import { Price } from "../../components/camps/Price";
import { Rating } from "../../components/reviews/Rating";
import { Tag } from "../../components/controls/Tag";
import { Caption, Heading } from "../../components/controls/Text";
import { timeAgo } from "@mashta/texts";
import { colors, corners, spacing } from "../../theme";

export function CampSummary({ camp }: { camp: KnownCamp }) {
  const confirmedAt = camp.details?.updatedAt;
  const { t } = useTranslation();
  return (
    <>
      <View>
        <Wrap style={styles.firstLine}>
          <Heading variant="title" style={styles.name}>
            {camp.name}
          </Heading>
          <Tag tone="primary" label={t("camp.number", { number: camp.campNumber })} />
        </Wrap>
        <Wrap gap={spacing.gap}>
          <Rating totals={camp} />
          {camp.capacity !== null && (
            <Caption>{t("camp.capacity", { count: camp.capacity })}</Caption>
          )}
          {confirmedAt !== undefined && (
            <Caption>{t("camp.confirmed", { ago: timeAgo(t, confirmedAt) })}</Caption>
          )}
        </Wrap>
      </View>
      <Prices camp={camp} />
    </>
  );
}

function Prices({ camp: { priceSar, weekendPriceSar, priceUnit } }: { camp: KnownCamp }) {
  const { t } = useTranslation();
  if (priceSar === null) return null;
  return (
    <Wrap style={styles.prices}>
      <View style={styles.price}>
        <Caption>{t(weekendPriceSar === null ? "camp.everyDay" : "camp.weekday")}</Caption>
        <Price isLarge riyals={priceSar} unit={priceUnit} />
      </View>
      {weekendPriceSar !== null && (
        <View style={styles.price}>
          <Caption>{t("camp.weekend")}</Caption>
          <Price isLarge riyals={weekendPriceSar} unit={priceUnit} />
        </View>
      )}
    </Wrap>
  );
}

const styles = StyleSheet.create({
  firstLine: { justifyContent: "space-between" },
  name: { maxWidth: "100%" },
  prices: { alignItems: "stretch", rowGap: spacing.sm },
  price: {
    flexGrow: 1,
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.sm,
    borderRadius: corners.input,
    backgroundColor: colors.primaryWash,
  },
});
