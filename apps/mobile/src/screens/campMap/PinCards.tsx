import type { Card } from "@mashta/domain";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CampTitle } from "../../components/camps/CampTitle";
import { IconButton } from "../../components/controls/IconButton";
import { ItemList } from "../../components/lists/ItemList";
import { DayPrice } from "../../components/camps/Price";
import { Rating } from "../../components/reviews/Rating";
import { WideCard } from "../../components/camps/WideCard";
import { useFinder } from "../../context/FinderContext";
import { spacing } from "../../theme";

/** The camp under a tapped pin, or all of them where several share the spot. */
export function PinCards({ cards, onClose }: { cards: Card[]; onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <View style={styles.tray}>
      <View style={styles.close}>
        <IconButton icon="close" disc={36} label={t("common.close")} onPress={onClose} />
      </View>
      <ItemList items={cards} empty={null} renderItem={(card) => <PinCard card={card} />} />
    </View>
  );
}

function PinCard({ card }: { card: Card }) {
  const navigation = useNavigation();
  const { filters } = useFinder();
  return (
    <WideCard
      coverKey={card.coverKey}
      onPress={() => navigation.navigate("CampDetail", { campId: card.id })}
    >
      <CampTitle camp={card} />
      <DayPrice camp={card} day={filters.priceDay} />
      <Rating totals={card} />
    </WideCard>
  );
}

const styles = StyleSheet.create({
  tray: {
    position: "absolute",
    start: 0,
    end: 0,
    bottom: 0,
    maxHeight: "60%",
    pointerEvents: "box-none",
  },
  close: { alignSelf: "flex-end", marginEnd: spacing.gap },
});
