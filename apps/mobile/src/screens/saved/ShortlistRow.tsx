import type { Card } from "@mashta/domain";
import { formatCapacity, withPhonesInOrder } from "@mashta/texts";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CampTitle } from "../../components/camps/CampTitle";
import { HeartButton } from "../../components/camps/HeartButton";
import { BothPrices } from "../../components/camps/Price";
import { WideCard } from "../../components/camps/WideCard";
import { Chip } from "../../components/controls/Chip";
import { Icon, IconTile } from "../../components/controls/Icon";
import { Caption, Text } from "../../components/controls/Text";
import { Fill, Panel, Row, Wrap } from "../../components/layout/containers";
import { useRoom } from "../../components/layout/useRoom";
import { Rating } from "../../components/reviews/Rating";
import { useDial } from "../../hooks/useOpenLink";
import type { ShortlistEntry } from "../../hooks/useSavedCamps";
import { sizes, spacing } from "../../theme";

export function ShortlistRow({ entry }: { entry: ShortlistEntry }) {
  return entry.card ? <ListedRow card={entry.card} /> : <NameOnlyRow entry={entry} />;
}

function ListedRow({ card }: { card: Card }) {
  const navigation = useNavigation();
  return (
    <View>
      <WideCard
        coverKey={card.coverKey}
        onPress={() => navigation.navigate("CampDetail", { campId: card.id })}
        footer={<PricesAndCall card={card} />}
      >
        <CampTitle camp={card} />
        {card.addressText !== "" && (
          <Caption numberOfLines={1}>{withPhonesInOrder(card.addressText)}</Caption>
        )}
        <Wrap gap={spacing.gap}>
          <Capacity card={card} />
          <Rating totals={card} />
        </Wrap>
      </WideCard>
      <View style={styles.heart}>
        <HeartButton card={card} disc={32} />
      </View>
    </View>
  );
}

function Capacity({ card }: { card: Card }) {
  const { t } = useTranslation();
  const capacity = formatCapacity(t, card);
  if (capacity === null) return null;
  return (
    <Row gap={spacing.xs}>
      <Icon name="people" size={16} color="primary" />
      <Text variant="chip">{capacity}</Text>
    </Row>
  );
}

function PricesAndCall({ card }: { card: Card }) {
  const { t } = useTranslation();
  const dial = useDial();
  const { isNarrow } = useRoom();
  return (
    <Row>
      <Fill>
        <BothPrices camp={card} />
      </Fill>
      <Chip
        look="tinted"
        icon={isNarrow ? undefined : "call"}
        label={t("camp.call")}
        spokenLabel={t("camp.callCamp", { name: card.name })}
        onPress={() => dial(card.phone)}
      />
    </Row>
  );
}

/** A saved camp that is not listed now, or whose card has not loaded yet. */
function NameOnlyRow({ entry }: { entry: ShortlistEntry }) {
  const { t } = useTranslation();
  return (
    <Panel style={styles.nameOnly}>
      <IconTile name={entry.isUnlisted ? "trail-sign-outline" : "time-outline"} tone="warning" />
      <Fill>
        <Text variant="strong">{entry.name}</Text>
        <Caption color="warning">
          {t(entry.isUnlisted ? "saved.unlisted" : "saved.notLoaded")}
        </Caption>
      </Fill>
      <HeartButton card={entry} disc={sizes.touch} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  heart: { position: "absolute", top: spacing.sm, start: spacing.sm },
  nameOnly: { flexDirection: "row", alignItems: "center", padding: 10 },
});
