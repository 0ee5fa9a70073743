import type { PriceDay } from "@mashta/domain";
import { priceLabelOn, priceLabels, type PricedCamp, type PriceLabel } from "@mashta/texts";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Caption, Text } from "../controls/Text";
import { Wrap } from "../layout/containers";

/** What a camp costs on one day. If it has two prices, this says which days the price is for. */
export function DayPrice({ camp, day }: { camp: PricedCamp; day: PriceDay }) {
  const { t } = useTranslation();
  const price = priceLabelOn(t, camp, day);
  return price && <PriceLine price={price} />;
}

/** One line for each price that a camp has. */
export function BothPrices({ camp }: { camp: PricedCamp }) {
  const { t } = useTranslation();
  return (
    <View style={styles.withinCard}>
      {priceLabels(t, camp).map((price) => (
        <PriceLine key={price.days} price={price} />
      ))}
    </View>
  );
}

/** On a narrow card, the days wrap under the amount. */
function PriceLine({ price }: { price: PriceLabel }) {
  return (
    <Wrap style={styles.withinCard}>
      <Text variant="strong" color="primary" style={styles.withinCard}>
        {price.amount} <Caption>{price.unit}</Caption>
      </Text>
      {price.days !== null && <Caption>{price.days}</Caption>}
    </Wrap>
  );
}

const styles = StyleSheet.create({
  withinCard: { maxWidth: "100%" },
});
