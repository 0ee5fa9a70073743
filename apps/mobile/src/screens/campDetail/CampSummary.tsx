import type { Camp, Card } from "@mashta/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Fill, Row, Wrap } from "../../components/layout";
import { Price } from "../../components/Price";
import { Rating } from "../../components/Rating";
import { Tag } from "../../components/Tag";
import { Caption, Heading } from "../../components/Text";
import { timeAgo } from "../../i18n/timeAgo";
import { colors, corners, spacing } from "../../theme";

export function CampSummary({ camp, confirmedAt }: { camp: Camp | Card; confirmedAt?: number }) {
  const { t } = useTranslation();
  return (
    <>
      <View>
        <Row>
          <Fill>
            <Heading variant="title">{camp.name}</Heading>
          </Fill>
          <Tag tone="primary" label={t("camp.number", { number: camp.campNumber })} />
        </Row>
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

function Prices({ camp: { priceSar, weekendPriceSar, priceUnit } }: { camp: Camp | Card }) {
  const { t } = useTranslation();
  if (priceSar === null) return null;
  return (
    <Row style={styles.prices}>
      <Fill style={styles.price}>
        <Caption>{t(weekendPriceSar === null ? "camp.everyDay" : "camp.weekday")}</Caption>
        <Price isLarge riyals={priceSar} unit={priceUnit} />
      </Fill>
      {weekendPriceSar !== null && (
        <Fill style={styles.price}>
          <Caption>{t("camp.weekend")}</Caption>
          <Price isLarge riyals={weekendPriceSar} unit={priceUnit} />
        </Fill>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  prices: { alignItems: "stretch" },
  price: {
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.sm,
    borderRadius: corners.input,
    backgroundColor: colors.primaryWash,
  },
});
