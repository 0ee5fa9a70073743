import { zodResolver } from "@hookform/resolvers/zod";
import { emailFormSchema } from "@mashta/domain";
import { useMutation } from "@tanstack/react-query";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/controls/Button";
import { EmailField } from "../../components/forms/FormField";
import { Notice } from "../../components/feedback/Notice";
import { SubmitButton } from "../../components/forms/SubmitButton";
import { useLanguage } from "../../hooks/useLanguage";
import { useSessionActions } from "../../hooks/useSession";
import type { ScreenProps } from "../../navigation/routes";
import { AuthPage } from "./AuthPage";

export function ForgotPasswordScreen({ navigation, route }: ScreenProps<"ForgotPassword">) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const { sendResetLink } = useSessionActions();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: route.params.email },
  });
  const sending = useMutation({ mutationFn: (email: string) => sendResetLink(email, language) });
  const submit = handleSubmit(({ email }) => sending.mutate(email));

  return (
    <AuthPage
      title={t("auth.forgot")}
      hint={t("auth.forgotHint")}
      below={
        <Button look="plain" label={t("auth.backToSignIn")} onPress={() => navigation.goBack()} />
      }
    >
      <EmailField control={control} name="email" onSubmitEditing={() => void submit()} />
      {sending.isSuccess && <Notice tone="primary" message={t("auth.linkSent")} />}
      <SubmitButton label={t("auth.sendLink")} attempt={sending} onPress={submit} />
    </AuthPage>
  );
}
