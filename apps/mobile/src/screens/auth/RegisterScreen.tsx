import { zodResolver } from "@hookform/resolvers/zod";
import {
  LIMITS,
  problemOf,
  registrationSchema,
  type ProblemCode,
  type Registration,
} from "@mashta/domain";
import { useMutation } from "@tanstack/react-query";
import { useController, useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "../../components/controls/Button";
import { EmailField, NameField, PasswordField } from "../../components/forms/FormField";
import { Icon } from "../../components/controls/Icon";
import { Row } from "../../components/layout/containers";
import { SubmitButton } from "../../components/forms/SubmitButton";
import { Caption, Text } from "../../components/controls/Text";
import { Touchable } from "../../components/controls/Touchable";
import { useLeaveSignal } from "../../hooks/useLeaveSignal";
import { useSessionActions } from "../../hooks/useSession";
import type { ScreenProps } from "../../navigation/routes";
import { sizes, spacing } from "../../theme";
import { AuthPage } from "./AuthPage";
import { RoleChoice } from "./RoleChoice";
import { useEnterWithAccount } from "./useEnterWithAccount";

/** Refusals from the server that belong beside a field. */
const FIELD_AT_FAULT: Partial<Record<ProblemCode, "email" | "password">> = {
  emailInUse: "email",
  emailInvalid: "email",
  passwordLength: "password",
};

export function RegisterScreen({ navigation, route }: ScreenProps<"Register">) {
  const { t } = useTranslation();
  const { control, handleSubmit, getValues, setError } = useForm<Registration>({
    resolver: zodResolver(registrationSchema),
    defaultValues: {
      role: route.params.role ?? "camper",
      displayName: "",
      email: route.params.email ?? "",
      password: "",
    },
  });
  const { field: role } = useController({ control, name: "role" });
  const password = useWatch({ control, name: "password" });
  const { register } = useSessionActions();
  const leaveSignal = useLeaveSignal();
  const enterApp = useEnterWithAccount(route.params);
  const { mutate, isPending, error } = useMutation({
    mutationFn: (registration: Registration) => register(registration, leaveSignal),
    onError(refusal) {
      const field = FIELD_AT_FAULT[problemOf(refusal)];
      if (field) setError(field, { message: problemOf(refusal) }, { shouldFocus: true });
    },
  });

  return (
    <AuthPage
      title={t("auth.registerTitle")}
      below={
        <Button
          look="plain"
          label={t("auth.toSignIn")}
          onPress={() =>
            navigation.replace("SignIn", { ...route.params, email: getValues("email") })
          }
        />
      }
    >
      <RoleChoice value={role.value} onChange={role.onChange} />
      <NameField control={control} name="displayName" />
      <EmailField control={control} name="email" />
      <PasswordField control={control} name="password" autoComplete="new-password" />
      <LengthRule isMet={password.length >= LIMITS.passwordMin} />
      <Touchable role="link" onPress={() => navigation.navigate("Terms")} style={styles.terms}>
        <Caption>
          {t("auth.agreement")}{" "}
          <Text variant="chip" color="primary">
            {t("terms.title")}
          </Text>
        </Caption>
      </Touchable>
      <SubmitButton
        label={t("auth.createAccount")}
        attempt={{ isPending, error: FIELD_AT_FAULT[problemOf(error)] ? null : error }}
        onPress={handleSubmit((registration) => mutate(registration, { onSuccess: enterApp }))}
      />
    </AuthPage>
  );
}

function LengthRule({ isMet }: { isMet: boolean }) {
  const { t } = useTranslation();
  const color = isMet ? "primary" : "secondary";
  return (
    <Row>
      <Icon name={isMet ? "checkmark-circle" : "ellipse-outline"} size={16} color={color} />
      <Caption color={color}>{t("auth.passwordRule")}</Caption>
    </Row>
  );
}

const styles = StyleSheet.create({
  terms: { minHeight: sizes.touch, justifyContent: "center", marginTop: -spacing.sm },
});
