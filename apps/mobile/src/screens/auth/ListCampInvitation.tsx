import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/controls/Button";
import { useSheet } from "../../context/SheetContext";
import { useAccount } from "../../hooks/useAccount";
import { useUid } from "../../hooks/useSession";
import { BecomeManagerSheet } from "../profile/BecomeManagerSheet";

/** Leads anybody to the camp editor, by way of registering or becoming a manager if need be. */
export function ListCampInvitation() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sheet = useSheet();
  const isFocused = useIsFocused();
  const isGuest = useUid() === null;
  const role = useAccount().data?.role;
  const wentToRegister = useRef(false);

  function openEditor() {
    navigation.navigate("MyCamps");
    navigation.navigate("CampEditor", {});
  }

  function takeNextStep() {
    wentToRegister.current = isGuest;
    if (isGuest) navigation.navigate("Register", { returnsBack: true, role: "manager" });
    else if (role === "manager" || role === "supervisor") openEditor();
    else sheet.open(<BecomeManagerSheet onDone={openEditor} />);
  }

  const carryOn = useEffectEvent(takeNextStep);
  useEffect(() => {
    if (!isFocused) return;
    if (isGuest) wentToRegister.current = false;
    else if (role && wentToRegister.current) carryOn();
  }, [isFocused, isGuest, role]);

  return <Button icon="storefront-outline" label={t("auth.listCamp")} onPress={takeNextStep} />;
}
