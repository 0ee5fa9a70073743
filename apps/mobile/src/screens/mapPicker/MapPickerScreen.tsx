import type { Spot } from "@mashta/domain";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/controls/Button";
import { IconTile } from "../../components/controls/Icon";
import { Fill, Row } from "../../components/layout/containers";
import { Screen } from "../../components/layout/Screen";
import { Caption, Text } from "../../components/controls/Text";
import { useServices } from "../../context/appContexts";
import { formatCoordinates, leftToRight } from "@mashta/texts";
import type { ScreenProps } from "../../navigation/routes";
import type { MapArea } from "../../services/maps";
import { spacing } from "../../theme";
import { LocateButton } from "./LocateButton";
import { PastedLocation } from "./PastedLocation";
import { useMyLocation } from "./useMyLocation";

const RIYADH: MapArea = { lat: 24.7136, lng: 46.6753, latSpan: 1.2, lngSpan: 1.2 };

const closeTo = (spot: Spot): MapArea => ({ ...spot, latSpan: 0.03, lngSpan: 0.03 });

export function MapPickerScreen({ navigation, route }: ScreenProps<"MapPicker">) {
  const { t } = useTranslation();
  const { maps, geocoder } = useServices();
  const [pin, setPin] = useState(route.params.pin);
  const [focus, setFocus] = useState(() => (pin ? closeTo(pin) : RIYADH));
  const address = useMutation({ mutationFn: (spot: Spot) => geocoder.addressOf(spot) });
  const myLocation = useMyLocation((spot) => setFocus(closeTo(spot)));

  function place(spot: Spot) {
    setPin(spot);
    address.mutate(spot);
  }

  function goTo(spot: Spot) {
    place(spot);
    setFocus(closeTo(spot));
  }

  function confirm(spot: Spot) {
    if (spot === route.params.pin) return navigation.goBack();
    navigation.popTo(
      "CampEditor",
      { picked: { spot, address: address.data ?? null } },
      { merge: true },
    );
  }

  const aboutPin = {
    idle: t("picker.hint"),
    pending: t("picker.findingAddress"),
    success: address.data,
    error: t("picker.noAddress"),
  }[address.status];

  const footer = (
    <>
      <Row gap={spacing.gap}>
        <IconTile name="location-outline" />
        <Fill>
          {pin && <Text variant="label">{leftToRight(formatCoordinates(pin))}</Text>}
          <Caption aria-live="polite">{aboutPin}</Caption>
        </Fill>
      </Row>
      <Button label={t("picker.confirm")} isDisabled={!pin} onPress={() => pin && confirm(pin)} />
    </>
  );
  return (
    <Screen title={t("picker.title")} footer={footer}>
      <PastedLocation onFound={goTo} />
      <Fill>
        <maps.PickerMap
          label={t("picker.map")}
          focus={focus}
          pin={pin}
          showsUser={myLocation.isAllowed}
          onPick={place}
        />
        <LocateButton {...myLocation} />
      </Fill>
    </Screen>
  );
}
