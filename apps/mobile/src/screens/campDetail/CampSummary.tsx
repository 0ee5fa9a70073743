import type { KnownCamp } from "@mashta/domain";
import {
  formatCapacity,
  priceLabels,
  timeAgo,
  withPhonesInOrder,
  type PriceLabel,
} from "@mashta/texts";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "../../components/controls/Icon";
import { Tag } from "../../components/controls/Tag";
import { Caption, Heading, Text } from "../../components/controls/Text";
import { Row, Wrap } from "../../components/layout/containers";
import { Rating } from "../../components/reviews/Rating";
import { colors, corners, spacing } from "../../theme";

export function CampSummary({ camp }: { camp: KnownCamp }) {
  const { t } = useTranslation();
  const capacity = formatCapacity(t, camp);
  return (
    <>
      <View>
        <Wrap style={styles.spread}>
          <Heading variant="title" style={styles.name}>
            {withPhonesInOrder(camp.name)}
          </Heading>
          <Tag tone="primary" label={t("camp.number", { number: camp.campNumber })} />
        </Wrap>
        <Wrap gap={spacing.gap}>
          <Rating totals={camp} />
          {camp.details && (
            <Caption>{t("camp.updated", { ago: timeAgo(t, camp.details.updatedAt) })}</Caption>
          )}
        </Wrap>
      </View>
      <Wrap style={styles.tiles}>
        {priceLabels(t, camp).map((price) => (
          <PriceTile key={price.days} price={price} />
        ))}
        {capacity !== null && <CapacityTile capacity={capacity} />}
      </Wrap>
    </>
  );
}

function PriceTile({ price }: { price: PriceLabel }) {
  const { t } = useTranslation();
  return (
    <View accessible style={styles.tile}>
      <Caption>{price.days ?? t("camp.everyDay")}</Caption>
      <Text variant="figure" color="primary">
        {price.amount} <Caption>{price.unit}</Caption>
      </Text>
    </View>
  );
}

function CapacityTile({ capacity }: { capacity: string }) {
  const { t } = useTranslation();
  return (
    <Wrap accessible style={[styles.tile, styles.spread, styles.fullWidth]}>
      <Row>
        <Icon name="people" color="primary" />
        <Caption>{t("camp.capacityTitle")}</Caption>
      </Row>
      <Text variant="strong">{capacity}</Text>
    </Wrap>
  );
}

const styles = StyleSheet.create({
  spread: { justifyContent: "space-between" },
  name: { maxWidth: "100%" },
  tiles: { alignItems: "stretch", rowGap: spacing.sm },
  tile: {
    flexGrow: 1,
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
    borderRadius: corners.input,
    backgroundColor: colors.primaryWash,
  },
  fullWidth: { width: "100%" },
});
