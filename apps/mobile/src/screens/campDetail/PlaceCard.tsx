import { cityName, formatLocalPhone, spotOf, type KnownCamp, type Spot } from "@mashta/domain";
import { leftToRight, withPhonesInOrder } from "@mashta/texts";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconTile } from "../../components/controls/Icon";
import { Menu } from "../../components/controls/Menu";
import { Tag } from "../../components/controls/Tag";
import { Caption, Text } from "../../components/controls/Text";
import { Touchable } from "../../components/controls/Touchable";
import { Fill, Row } from "../../components/layout/containers";
import { useServices } from "../../context/appContexts";
import { useSheet } from "../../context/SheetContext";
import { useLanguage } from "../../hooks/useLanguage";
import { useDial } from "../../hooks/useOpenLink";
import { colors, corners, spacing } from "../../theme";
import { LocationSheet } from "./LocationSheet";

/** Where the camp is, and how to reach its owner. A draft may lack any of it. */
export function PlaceCard({ camp }: { camp: KnownCamp }) {
  const spot = spotOf(camp);
  const hasAddress = camp.city !== "" || camp.addressText !== "";
  const hasPhone = camp.phone !== "";
  if (!spot && !hasAddress && !hasPhone) return null;

  return (
    <View style={styles.card}>
      {spot && <MapButton spot={spot} />}
      <Menu>
        {hasAddress && <AddressRow camp={camp} />}
        {hasPhone && <PhoneRow phone={camp.phone} />}
      </Menu>
    </View>
  );
}

function MapButton({ spot }: { spot: Spot }) {
  const { t } = useTranslation();
  const { maps } = useServices();
  const sheet = useSheet();
  return (
    <Touchable
      aria-label={t("camp.coordinates")}
      onPress={() => sheet.open(<LocationSheet spot={spot} />)}
      style={styles.map}
    >
      <maps.SmallMap label={t("camp.onMap")} pin={spot} />
      <Tag tone="overPhoto" label={t("camp.coordinates")} style={styles.mapTag} />
    </Touchable>
  );
}

function AddressRow({ camp }: { camp: KnownCamp }) {
  const { language } = useLanguage();
  return (
    <Row style={styles.row}>
      <IconTile name="location-outline" />
      <Fill>
        <Text variant="label">{cityName(camp.city, language)}</Text>
        {camp.addressText !== "" && (
          <Caption selectable>{withPhonesInOrder(camp.addressText)}</Caption>
        )}
      </Fill>
    </Row>
  );
}

function PhoneRow({ phone }: { phone: string }) {
  const { t } = useTranslation();
  const dial = useDial();
  const localPhone = formatLocalPhone(phone);
  return (
    <Touchable
      role="link"
      aria-label={t("camp.callNumber", { phone: localPhone })}
      accessibilityHint={t("camp.moneyAdvice")}
      onPress={() => dial(phone)}
    >
      <Row style={styles.row}>
        <IconTile name="call-outline" />
        <Fill>
          <Text variant="strong" color="primary">
            {leftToRight(localPhone)}
          </Text>
          <Caption>{t("camp.moneyAdvice")}</Caption>
        </Fill>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: "hidden",
    borderRadius: corners.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  map: { height: 104, backgroundColor: colors.sand },
  // The map provider's logo and legal link are at the bottom, and must stay visible.
  mapTag: { position: "absolute", top: spacing.sm, end: spacing.sm },
  row: { paddingHorizontal: spacing.gap, paddingVertical: 6 },
});
