import { cityName, LIMITS } from "@mashta/domain";
import { isolated } from "@mashta/texts";
import { useNavigation } from "@react-navigation/native";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../components/controls/Button";
import { Chip } from "../../components/controls/Chip";
import { Caption } from "../../components/controls/Text";
import { FormField } from "../../components/forms/FormField";
import { Panel, Wrap } from "../../components/layout/containers";
import { useServices } from "../../context/appContexts";
import { useSheet } from "../../context/SheetContext";
import { useLanguage } from "../../hooks/useLanguage";
import type { PickedLocation } from "../../navigation/routes";
import { colors, corners, spacing } from "../../theme";
import { CityField } from "./CityField";
import { CitySheet } from "./CitySheet";
import type { EditorForm } from "./useCampForm";
import { usePickedLocation } from "./usePickedLocation";

type LocationSectionProps = { form: EditorForm; picked: PickedLocation | undefined };

export function LocationSection({ form, picked }: LocationSectionProps) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const navigation = useNavigation();
  const sheet = useSheet();
  const { maps } = useServices();
  const { control, setValue } = form;
  const [city, pin] = useWatch({ control, name: ["city", "location"] });
  const offered = usePickedLocation(form, picked);

  return (
    <Panel>
      <CityField
        city={city}
        placeholder={t("editor.chooseCity")}
        onPress={() =>
          sheet.open(<CitySheet city={city} onChoose={(chosen) => setValue("city", chosen)} />)
        }
      />
      <PinOffer
        text={cityName(offered.city, language)}
        onAccept={() => setValue("city", offered.city)}
      />
      {pin && (
        <View style={styles.map}>
          <maps.SmallMap label={t("camp.onMap")} pin={pin} />
        </View>
      )}
      <Button
        look="outlined"
        icon="map-outline"
        label={t(pin ? "editor.changeLocation" : "editor.setLocation")}
        onPress={() => navigation.navigate("MapPicker", { pin })}
      />
      <FormField
        multiline
        submitBehavior="blurAndSubmit"
        style={styles.address}
        control={control}
        name="addressText"
        label={t("editor.address")}
        placeholder={t("editor.addressHint")}
        limit={LIMITS.addressMax}
      />
      <PinOffer
        text={offered.addressText}
        onAccept={() => setValue("addressText", offered.addressText, { shouldValidate: true })}
      />
    </Panel>
  );
}

/** What the new pin suggests for the field above. It shows nothing without a text. */
function PinOffer({ text, onAccept }: { text: string; onAccept: () => void }) {
  const { t } = useTranslation();
  if (text === "") return null;
  return (
    <Wrap style={styles.offer}>
      <Caption>{t("editor.fromPin")}</Caption>
      <Chip
        look="tinted"
        icon="location"
        label={t("editor.use", { text: isolated(text) })}
        spokenLabel={t("editor.use", { text })}
        onPress={onAccept}
      />
    </Wrap>
  );
}

const styles = StyleSheet.create({
  map: {
    height: 104,
    overflow: "hidden",
    borderRadius: corners.input,
    backgroundColor: colors.sand,
  },
  address: { minHeight: 76 },
  offer: { marginTop: -spacing.sm },
});
