import { languageSchema, mailLink, type Language } from "@mashta/domain";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Menu, MenuRow, OptionRow } from "../../components/controls/Menu";
import { SheetBody } from "../../components/sheets/SheetBody";
import { useServices } from "../../context/appContexts";
import { useSheet } from "../../context/SheetContext";
import { useChangeLanguage, useLanguage } from "../../hooks/useLanguage";
import { useOpenLink } from "../../hooks/useOpenLink";
import { LANGUAGE_NAMES } from "../../i18n/languageNames";

export function AppMenu() {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const { contactEmail } = useServices();
  const navigation = useNavigation();
  const sheet = useSheet();
  const openLink = useOpenLink();
  return (
    <Menu isCard>
      <MenuRow
        icon="globe-outline"
        label={t("profile.language")}
        aside={LANGUAGE_NAMES[language]}
        onPress={() => sheet.open(<LanguageSheet />)}
      />
      <MenuRow
        icon="shield-checkmark-outline"
        label={t("terms.title")}
        onPress={() => navigation.navigate("Terms")}
      />
      <MenuRow
        icon="mail-outline"
        label={t("profile.contact")}
        onPress={() => openLink(mailLink(contactEmail, t("common.appName")))}
      />
    </Menu>
  );
}

function LanguageSheet() {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const changeLanguage = useChangeLanguage();
  const sheet = useSheet();

  function choose(chosen: Language) {
    changeLanguage(chosen);
    sheet.close();
  }

  return (
    <SheetBody title={t("profile.language")}>
      <Menu>
        {languageSchema.options.map((option) => (
          <OptionRow
            key={option}
            label={LANGUAGE_NAMES[option]}
            isChosen={option === language}
            onPress={() => choose(option)}
          />
        ))}
      </Menu>
    </SheetBody>
  );
}
