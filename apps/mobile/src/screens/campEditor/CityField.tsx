import { cityName } from "@mashta/domain";
import { useTranslation } from "react-i18next";
import { useLanguage } from "../../hooks/useLanguage";
import { spacing } from "../../theme";
import { Icon } from "../../components/controls/Icon";
import { Column, Fill } from "../../components/layout/containers";
import { Text } from "../../components/controls/Text";
import { fieldBox } from "../../components/forms/TextField";
import { Touchable } from "../../components/controls/Touchable";

type CityFieldProps = { city: string | null; placeholder: string; onPress: () => void };

/** Looks like a field, and opens a list of cities. */
export function CityField({ city, placeholder, onPress }: CityFieldProps) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const shown = city ? cityName(city, language) : placeholder;
  return (
    <Column gap={spacing.xs}>
      <Text variant="label">{t("editor.city")}</Text>
      <Touchable
        aria-label={t("editor.city")}
        aria-valuetext={shown}
        onPress={onPress}
        style={fieldBox}
      >
        <Icon name="business-outline" color="primary" />
        <Fill>
          <Text color={city ? "text" : "secondary"}>{shown}</Text>
        </Fill>
        <Icon name="chevron-down" size={18} />
      </Touchable>
    </Column>
  );
}
