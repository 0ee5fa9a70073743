import { spotOf, type Camp } from "@mashta/domain";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/controls/Button";
import { Row } from "../../components/layout/containers";
import { BottomBar } from "../../components/layout/Screen";
import { dialLink, directionsLink } from "../../device/links";
import { useOpenLink } from "../../hooks/useOpenLink";

type ContactBarProps = {
  phone: string | undefined;
  place: Pick<Camp, "lat" | "lng"> | null | undefined;
};

/** Directions need only the card, so they work for a camp whose details never loaded. */
export function ContactBar({ phone, place }: ContactBarProps) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const spot = place && spotOf(place);
  return (
    <BottomBar>
      <Row>
        <Button
          grows
          icon="call"
          label={t("camp.call")}
          isDisabled={!phone}
          onPress={() => phone && openLink(dialLink(phone))}
        />
        <Button
          grows
          look="outlined"
          icon="navigate"
          label={t("camp.directions")}
          isDisabled={!spot}
          onPress={() => spot && openLink(directionsLink(spot))}
        />
      </Row>
    </BottomBar>
  );
}
