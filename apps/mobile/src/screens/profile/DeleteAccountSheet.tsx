import { zodResolver } from "@hookform/resolvers/zod";
import { passwordFormSchema } from "@mashta/domain";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { PasswordField } from "../../components/forms/FormField";
import { SheetBody } from "../../components/sheets/SheetBody";
import { SubmitButton } from "../../components/forms/SubmitButton";
import { useSessionActions, useSessionEndedBy } from "../../hooks/useSession";
import { useSheetAction } from "../../hooks/useSheetAction";

export function DeleteAccountSheet() {
  const { t } = useTranslation();
  const { deleteAccount } = useSessionActions();
  const hasLanded = useSessionEndedBy() === "deletion";
  const deleting = useSheetAction({ action: deleteAccount, hasLanded });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(passwordFormSchema),
    defaultValues: { password: "" },
  });

  return (
    <SheetBody
      title={t("profile.delete")}
      hint={t("profile.deleteHint")}
      footer={
        <SubmitButton
          isDestructive
          label={t("profile.deleteConfirm")}
          attempt={deleting}
          onPress={handleSubmit(({ password }) => deleting.run(password))}
        />
      }
    >
      <PasswordField control={control} name="password" />
    </SheetBody>
  );
}
