import { displayNameFormSchema, type Account } from "@mashta/domain";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Menu, MenuRow } from "../../components/controls/Menu";
import { TextSheet } from "../../components/sheets/TextSheet";
import { useSheet } from "../../context/SheetContext";
import { useAccountActions } from "../../hooks/useAccount";
import { BecomeManagerSheet } from "./BecomeManagerSheet";

export function AccountMenu({ account }: { account: Account }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sheet = useSheet();
  const actions = useAccountActions();

  const changeName = () =>
    sheet.open(
      <TextSheet
        title={t("profile.changeName")}
        hint={t("profile.nameHint")}
        label={t("auth.name")}
        rule={displayNameFormSchema.shape.displayName}
        initialText={account.displayName}
        confirmLabel={t("common.save")}
        action={(name) => actions.changeName(account, name)}
        doneMessage={t("profile.nameChanged")}
      />,
    );

  return (
    <Menu isCard>
      <MenuRow icon="person-outline" label={t("profile.changeName")} onPress={changeName} />
      {account.role === "camper" && (
        <MenuRow
          icon="storefront-outline"
          label={t("profile.becomeManager")}
          onPress={() => sheet.open(<BecomeManagerSheet />)}
        />
      )}
      <MenuRow
        icon="ban-outline"
        label={t("blocked.title")}
        onPress={() => navigation.navigate("Blocked")}
      />
    </Menu>
  );
}
