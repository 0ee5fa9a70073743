import { zodResolver } from "@hookform/resolvers/zod";
import { newAccountSchema, type NewAccount } from "@mashta/domain";
import { useMutation } from "@tanstack/react-query";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { NameField } from "../../components/forms/FormField";
import { SubmitButton } from "../../components/forms/SubmitButton";
import { useAccountActions } from "../../hooks/useAccount";
import type { ScreenProps } from "../../navigation/routes";
import { LeavingMenu } from "../profile/LeavingMenu";
import { AuthPage } from "./AuthPage";
import { RoleChoice } from "./RoleChoice";
import { useEnterWithAccount } from "./useEnterWithAccount";

/** For a sign-in that has no account behind it, because registering was cut short. */
export function FinishAccountScreen({ route }: ScreenProps<"FinishAccount">) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm<NewAccount>({
    resolver: zodResolver(newAccountSchema),
    defaultValues: { role: "camper", displayName: "" },
  });
  const { field: role } = useController({ control, name: "role" });
  const finishing = useMutation({ mutationFn: useAccountActions().finish });
  const enterApp = useEnterWithAccount(route.params);

  return (
    <AuthPage title={t("auth.finishTitle")} hint={t("auth.finishHint")} below={<LeavingMenu />}>
      <RoleChoice value={role.value} onChange={role.onChange} />
      <NameField control={control} name="displayName" />
      <SubmitButton
        label={t("auth.finish")}
        attempt={finishing}
        onPress={handleSubmit((account) => finishing.mutate(account, { onSuccess: enterApp }))}
      />
    </AuthPage>
  );
}
