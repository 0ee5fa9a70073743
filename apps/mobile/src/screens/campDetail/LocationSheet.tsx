import { appleMapsLink, geoLink, googleMapsLink, type Spot } from "@mashta/domain";
import { formatCoordinates, leftToRight } from "@mashta/texts";
import * as Clipboard from "expo-clipboard";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { Menu, MenuRow } from "../../components/controls/Menu";
import { SheetBody } from "../../components/sheets/SheetBody";
import { useSheet } from "../../context/SheetContext";
import { useToast } from "../../context/ToastContext";
import { useOpenLink } from "../../hooks/useOpenLink";

const ANDROID_MAP_APPS = [{ name: "preferred", icon: "navigate", linkTo: geoLink }] as const;
const IOS_MAP_APPS = [
  { name: "google", icon: "logo-google", linkTo: googleMapsLink },
  { name: "apple", icon: "logo-apple", linkTo: appleMapsLink },
] as const;

/** The ways to get to a camp: a map app, or its coordinates for a desert GPS. */
export function LocationSheet({ spot }: { spot: Spot }) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const toast = useToast();
  const openLink = useOpenLink();
  const mapApps = Platform.OS === "android" ? ANDROID_MAP_APPS : IOS_MAP_APPS;
  const coordinates = formatCoordinates(spot);

  function open(link: string) {
    sheet.close();
    openLink(link);
  }

  async function copyCoordinates() {
    await Clipboard.setStringAsync(coordinates);
    sheet.close();
    toast(t("camp.copied"));
  }

  return (
    <SheetBody title={t("camp.location")} hint={leftToRight(coordinates)}>
      <Menu>
        {mapApps.map(({ name, icon, linkTo }) => (
          <MenuRow
            key={name}
            icon={icon}
            label={t(`camp.mapApps.${name}`)}
            onPress={() => open(linkTo(spot))}
          />
        ))}
        <MenuRow
          icon="copy-outline"
          label={t("camp.copyCoordinates")}
          onPress={() => void copyCoordinates()}
        />
      </Menu>
    </SheetBody>
  );
}
