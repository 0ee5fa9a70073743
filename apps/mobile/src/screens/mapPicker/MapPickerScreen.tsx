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
import { useMyLocation } from "../../hooks/useMyLocation";
import { usePastedSpot } from "../../hooks/usePastedSpot";
import type { ScreenProps } from "../../navigation/routes";
import { useLeaveGuard } from "../../navigation/useLeaveGuard";
import type { MapArea } from "../../services/maps";
import { spacing } from "../../theme";
import { LocateButton } from "./LocateButton";
import { PastedLocation } from "./PastedLocation";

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

  const pasted = usePastedSpot((spot) => {
    place(spot);
    setFocus(closeTo(spot));
  });

  function placeByHand(spot: Spot) {
    pasted.clear();
    place(spot);
  }

  const newPin = pin === route.params.pin ? null : pin;
  const confirm = useLeaveGuard({
    hasChanges: newPin !== null,
    hint: t("picker.unconfirmed"),
    exit() {
      if (!newPin) return navigation.goBack();
      const picked = { spot: newPin, address: address.data ?? null };
      navigation.popTo("CampEditor", { picked }, { merge: true });
    },
  });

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
      <Button
        label={t("picker.confirm")}
        isDisabled={!pin}
        isBusy={pasted.isFollowingLink}
        // Otherwise an earlier pin would be taken for the spot that the field names.
        onPress={pasted.isUnresolved ? pasted.submit : confirm}
      />
    </>
  );
  return (
    <Screen title={t("picker.title")} footer={footer}>
      <PastedLocation {...pasted} />
      <Fill>
        <maps.PickerMap
          label={t("picker.map")}
          focus={focus}
          pin={pin}
          showsUser={myLocation.isAllowed}
          onPick={placeByHand}
        />
        <LocateButton {...myLocation} />
      </Fill>
    </Screen>
  );
}
