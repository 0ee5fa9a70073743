import { cityName, distanceKm, type Card, type PriceDay, type Spot } from "@mashta/domain";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useLanguage } from "../../hooks/useLanguage";
import { formatKilometres } from "@mashta/texts";
import { cardSurface, corners, sizes, spacing } from "../../theme";
import { CampCover } from "./CampCover";
import { HeartButton } from "./HeartButton";
import { Icon } from "../controls/Icon";
import { Row, Wrap } from "../layout/containers";
import { DayPrice } from "./Price";
import { Rating } from "../reviews/Rating";
import { Tag } from "../controls/Tag";
import { Caption, Text } from "../controls/Text";
import { Touchable } from "../controls/Touchable";

type CampCardProps = { card: Card; priceDay: PriceDay; origin: Spot | null };

export const CampCard = memo(function CampCard({ card, priceDay, origin }: CampCardProps) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const navigation = useNavigation();

  return (
    <View style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate("CampDetail", { campId: card.id })}
        style={styles.growing}
      >
        <CampCover coverKey={card.coverKey} style={styles.cover}>
          <Tag tone="overPhoto" label={t("camp.number", { number: card.campNumber })} />
          {origin && <Tag tone="overPhoto" label={formatKilometres(t, distanceKm(origin, card))} />}
        </CampCover>
        <View style={styles.facts}>
          <Text variant="strong" numberOfLines={2}>
            {card.name}
          </Text>
          <DayPrice camp={card} day={priceDay} />
          <Wrap style={styles.lastLine}>
            <Row gap={3} style={styles.shrinking}>
              <Icon name="location-outline" size={14} color="secondary" />
              <Caption numberOfLines={1} style={styles.shrinking}>
                {cityName(card.city, language)}
              </Caption>
            </Row>
            <Rating totals={card} />
          </Wrap>
        </View>
      </Touchable>
      <View style={styles.heart}>
        <HeartButton card={card} disc={32} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { ...cardSurface, flexGrow: 1 },
  cover: {
    aspectRatio: 1 / sizes.cardPhotoRatio,
    alignItems: "flex-start",
    justifyContent: "space-between",
    padding: spacing.sm,
    borderTopStartRadius: corners.card,
    borderTopEndRadius: corners.card,
  },
  growing: { flexGrow: 1 },
  facts: { flexGrow: 1, paddingHorizontal: 10, paddingVertical: spacing.sm },
  // Level with that of the next card, whose name or price may take more lines.
  lastLine: { marginTop: "auto", justifyContent: "space-between" },
  shrinking: { flexShrink: 1 },
  heart: { position: "absolute", top: 0, end: 0 },
});
