import { nearestPlace } from "@mashta/domain";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../components/controls/Button";
import { CityField } from "../../components/camps/CityField";
import { FormField } from "../../components/forms/FormField";
import { Panel } from "../../components/layout/containers";
import { useServices } from "../../context/appContexts";
import { useSheet } from "../../context/SheetContext";
import type { PickedLocation } from "../../navigation/routes";
import { colors, corners } from "../../theme";
import { CitySheet } from "./CitySheet";
import type { EditorForm } from "./useCampForm";

type LocationSectionProps = { form: EditorForm; picked: PickedLocation | undefined };

export function LocationSection({ form, picked }: LocationSectionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sheet = useSheet();
  const { maps } = useServices();
  const { control, setValue } = form;
  const [city, pin] = useWatch({ control, name: ["city", "location"] });
  useTakePicked(form, picked);

  return (
    <Panel>
      <CityField
        city={city}
        placeholder={t("editor.chooseCity")}
        onPress={() =>
          sheet.open(<CitySheet city={city} onChoose={(chosen) => setValue("city", chosen)} />)
        }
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
        control={control}
        name="addressText"
        label={t("editor.address")}
        placeholder={t("editor.addressHint")}
      />
    </Panel>
  );
}

/** Takes the picker's pin. Its city and address fill only what the owner has not filled in. */
function useTakePicked({ getValues, setValue }: EditorForm, picked: PickedLocation | undefined) {
  const lastSuggested = useRef({ city: "", addressText: "" });

  useEffect(() => {
    if (!picked) return;
    setValue("location", picked.spot);
    const suggested = { city: nearestPlace(picked.spot).ar, addressText: picked.address ?? "" };
    for (const field of ["city", "addressText"] as const) {
      const current = getValues(field).trim();
      if (current !== "" && current !== lastSuggested.current[field]) continue;
      setValue(field, suggested[field]);
      lastSuggested.current[field] = suggested[field];
    }
  }, [picked, getValues, setValue]);
}

const styles = StyleSheet.create({
  map: {
    height: 104,
    overflow: "hidden",
    borderRadius: corners.input,
    backgroundColor: colors.sand,
  },
});
