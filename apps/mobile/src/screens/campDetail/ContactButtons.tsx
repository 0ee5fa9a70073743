import { geoLink, spotOf, whatsAppLink, type KnownCamp, type Spot } from "@mashta/domain";
import { enquiryMessage } from "@mashta/texts";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { Button } from "../../components/controls/Button";
import { Row } from "../../components/layout/containers";
import { useSheet } from "../../context/SheetContext";
import { useDial, useOpenLink } from "../../hooks/useOpenLink";
import { LocationSheet } from "./LocationSheet";

/** These need only the camp's card. A button is disabled only for a draft that lacks its field. */
export function ContactButtons({ camp }: { camp: KnownCamp }) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const dial = useDial();
  const openLink = useOpenLink();
  const spot = spotOf(camp);

  function showDirections(destination: Spot) {
    // Android offers its own choice of map apps.
    if (Platform.OS === "android") openLink(geoLink(destination));
    else sheet.open(<LocationSheet spot={destination} />);
  }

  return (
    <Row>
      <Button
        grows
        isStacked
        icon="call"
        label={t("camp.call")}
        isDisabled={!camp.phone}
        onPress={() => dial(camp.phone)}
      />
      <Button
        grows
        isStacked
        look="outlined"
        icon="logo-whatsapp"
        label={t("camp.whatsApp")}
        isDisabled={!camp.phone}
        onPress={() => openLink(whatsAppLink(camp.phone, enquiryMessage(t, camp)))}
      />
      <Button
        grows
        isStacked
        look="outlined"
        icon="navigate"
        label={t("camp.directions")}
        isDisabled={!spot}
        onPress={() => spot && showDirections(spot)}
      />
    </Row>
  );
}
