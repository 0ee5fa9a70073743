import { cityName, formatLocalPhone, spotOf, type KnownCamp, type Spot } from "@mashta/domain";
import * as Clipboard from "expo-clipboard";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Chip } from "../../components/controls/Chip";
import { IconTile } from "../../components/controls/Icon";
import { IconButton } from "../../components/controls/IconButton";
import { Fill, Row, Wrap } from "../../components/layout/containers";
import { Menu } from "../../components/controls/Menu";
import { Caption, Text } from "../../components/controls/Text";
import { Touchable } from "../../components/controls/Touchable";
import { useServices } from "../../context/appContexts";
import { useToast } from "../../context/ToastContext";
import { dialLink, whatsAppLink } from "../../device/links";
import { useLanguage } from "../../hooks/useLanguage";
import { useOpenLink } from "../../hooks/useOpenLink";
import { formatCoordinates, leftToRight } from "@mashta/texts";
import { colors, corners, sizes, spacing } from "../../theme";

/** Where the camp is, and how to reach its owner. A draft may lack any of it. */
export function PlaceCard({ camp }: { camp: KnownCamp }) {
  const { t } = useTranslation();
  const { maps } = useServices();
  const spot = spotOf(camp);
  const hasAddress = camp.city !== "" || camp.addressText !== "";
  if (!spot && !hasAddress && !camp.phone) return null;

  return (
    <View style={styles.card}>
      {spot && (
        <View style={styles.map}>
          <maps.SmallMap label={t("camp.onMap")} pin={spot} />
        </View>
      )}
      <Menu>
        {hasAddress && <AddressRow camp={camp} />}
        {camp.phone !== "" && <PhoneRow camp={camp} />}
        {spot && <CoordinatesRow spot={spot} />}
      </Menu>
    </View>
  );
}

function AddressRow({ camp }: { camp: KnownCamp }) {
  const { language } = useLanguage();
  return (
    <Row style={styles.row}>
      <IconTile name="location-outline" />
      <Fill>
        <Text variant="label">{cityName(camp.city, language)}</Text>
        {camp.addressText ? <Caption selectable>{camp.addressText}</Caption> : null}
      </Fill>
    </Row>
  );
}

function PhoneRow({ camp }: { camp: KnownCamp }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const phone = formatLocalPhone(camp.phone);
  const message = t("camp.whatsAppText", { name: camp.name, number: camp.campNumber });
  return (
    <Wrap style={styles.row}>
      <Touchable
        role="link"
        aria-label={t("camp.callNumber", { phone })}
        onPress={() => openLink(dialLink(camp.phone))}
        style={styles.phone}
      >
        <IconTile name="call-outline" />
        <Text variant="strong" color="primary">
          {leftToRight(phone)}
        </Text>
      </Touchable>
      <Chip
        look="tinted"
        icon="logo-whatsapp"
        label={t("camp.whatsApp")}
        onPress={() => openLink(whatsAppLink(camp.phone, message))}
      />
    </Wrap>
  );
}

function CoordinatesRow({ spot }: { spot: Spot }) {
  const { t } = useTranslation();
  const toast = useToast();
  const coordinates = formatCoordinates(spot);

  async function copy() {
    await Clipboard.setStringAsync(coordinates);
    toast(t("camp.copied"));
  }

  return (
    <Row style={styles.row}>
      <IconTile name="compass-outline" />
      <Fill>
        <Text variant="label">{leftToRight(coordinates)}</Text>
      </Fill>
      <IconButton
        icon="copy-outline"
        color="primary"
        label={t("camp.copyCoordinates")}
        onPress={() => void copy()}
      />
    </Row>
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
  row: { paddingHorizontal: spacing.gap, paddingVertical: 6 },
  phone: {
    flexGrow: 1,
    minHeight: sizes.touch,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
  },
});
