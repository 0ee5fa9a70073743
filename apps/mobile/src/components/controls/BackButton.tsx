import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useLanguage } from "../../hooks/useLanguage";
import { IconButton, type IconButtonProps } from "./IconButton";

/** Our own arrow: the native header's does not follow a direction that is set by style. */
export function BackButton(look: Pick<IconButtonProps, "color" | "disc">) {
  const { t } = useTranslation();
  const { isRtl } = useLanguage();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={isRtl ? "arrow-forward" : "arrow-back"}
      label={t("common.back")}
      onPress={() => navigation.goBack()}
      {...look}
    />
  );
}
