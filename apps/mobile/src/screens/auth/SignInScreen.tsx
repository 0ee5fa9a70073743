import { zodResolver } from "@hookform/resolvers/zod";
import { credentialsSchema, type Credentials } from "@mashta/domain";
import { useMutation } from "@tanstack/react-query";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/controls/Button";
import { EmailField, PasswordField } from "../../components/forms/FormField";
import { SubmitButton } from "../../components/forms/SubmitButton";
import { useLeaveSignal } from "../../hooks/useLeaveSignal";
import { useSessionActions } from "../../hooks/useSession";
import type { ScreenProps } from "../../navigation/routes";
import { useEnterApp } from "../../navigation/useEnterApp";
import { AuthPage } from "./AuthPage";

export function SignInScreen({ navigation, route }: ScreenProps<"SignIn">) {
  const { t } = useTranslation();
  const { control, handleSubmit, getValues } = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { email: route.params.email ?? "", password: "" },
  });
  const { signIn } = useSessionActions();
  const leaveSignal = useLeaveSignal();
  const enterApp = useEnterApp(route.params);
  const signingIn = useMutation({ mutationFn: (typed: Credentials) => signIn(typed, leaveSignal) });
  const submit = handleSubmit((typed) => signingIn.mutate(typed, { onSuccess: enterApp }));

  return (
    <AuthPage
      title={t("auth.signInTitle")}
      below={
        <Button
          look="plain"
          label={t("auth.toRegister")}
          onPress={() =>
            navigation.replace("Register", { ...route.params, email: getValues("email") })
          }
        />
      }
    >
      <EmailField control={control} name="email" />
      <PasswordField control={control} name="password" onSubmitEditing={() => void submit()} />
      <SubmitButton label={t("auth.signIn")} attempt={signingIn} onPress={submit} />
      <Button
        look="plain"
        label={t("auth.forgot")}
        isDisabled={signingIn.isPending}
        onPress={() => navigation.navigate("ForgotPassword", { email: getValues("email") })}
      />
    </AuthPage>
  );
}
