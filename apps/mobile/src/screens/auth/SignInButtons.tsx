import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/controls/Button";
import { Row } from "../../components/layout/containers";

export function SignInButtons() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const open = (screen: "SignIn" | "Register") =>
    navigation.navigate(screen, { returnsBack: false });
  return (
    <Row>
      <Button grows look="outlined" label={t("auth.signIn")} onPress={() => open("SignIn")} />
      <Button grows look="outlined" label={t("auth.register")} onPress={() => open("Register")} />
    </Row>
  );
}
