import { campFormSchema, placesMatching } from "@mashta/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { OptionList } from "../../components/controls/OptionList";
import { SheetTitle } from "../../components/sheets/SheetBody";
import { TextField } from "../../components/forms/TextField";
import { useSheet } from "../../context/SheetContext";
import { useLanguage } from "../../hooks/useLanguage";
import { spacing } from "../../theme";

/** Saudi cities and towns to choose from. One that is not among them can be typed. */
export function CitySheet({ city, onChoose }: { city: string; onChoose: (city: string) => void }) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const sheet = useSheet();
  const [text, setText] = useState("");

  const typed = campFormSchema.shape.city.safeParse(text);
  const places = placesMatching(text).map((place) => ({
    value: place.ar,
    label: place[language],
    aside: language === "ar" ? place.regionAr : place.regionEn,
  }));
  const asTyped =
    typed.data && !places.some((place) => place.value === typed.data)
      ? [{ value: typed.data, label: t("editor.use", { text: typed.data }) }]
      : [];

  function choose(chosen: string) {
    onChoose(chosen);
    sheet.close();
  }

  return (
    <>
      <SheetTitle title={t("editor.chooseCity")} />
      <View style={styles.search}>
        <TextField
          label={t("editor.searchCity")}
          icon="search-outline"
          autoCorrect={false}
          value={text}
          onChangeText={setText}
          problem={typed.success ? undefined : "cityTooLong"}
        />
      </View>
      <OptionList options={[...places, ...asTyped]} chosen={city} onChoose={choose} />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
