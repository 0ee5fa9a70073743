import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { ConfirmSheet } from "../../components/sheets/ConfirmSheet";
import { FailureNotice } from "../../components/feedback/FailureNotice";
import { Menu, MenuRow } from "../../components/controls/Menu";
import { useStores } from "../../context/appContexts";
import { useSheet } from "../../context/SheetContext";
import { useSessionActions } from "../../hooks/useSession";
import { DeleteAccountSheet } from "./DeleteAccountSheet";

/** Sign out, and delete account. After either, `AccountGate` leads to Welcome. */
export function LeavingMenu() {
  const { t } = useTranslation();
  const sheet = useSheet();
  const { uploadQueue, unsavedForms, unsavedReviews } = useStores();
  const signingOut = useMutation({ mutationFn: useSessionActions().signOut });

  function signOut() {
    const count = uploadQueue.all().length;
    const losses = [
      count > 0 && t("profile.queuedPhotos", { count }),
      unsavedForms.all().length > 0 && t("profile.unsavedCamp"),
      unsavedReviews.all().length > 0 && t("profile.unsavedReview"),
    ].filter(Boolean);
    if (losses.length === 0) return signingOut.mutate();
    sheet.open(
      <ConfirmSheet
        isDestructive
        title={t("profile.signOutQuestion")}
        hint={losses.join("\n")}
        confirmLabel={t("profile.signOutAnyway")}
        action={signingOut.mutate}
      />,
    );
  }

  return (
    <>
      <FailureNotice error={signingOut.error} onRetry={signingOut.mutate} />
      <Menu isCard>
        <MenuRow
          icon="log-out-outline"
          label={t("profile.signOut")}
          isBusy={signingOut.isPending}
          onPress={signOut}
        />
        <MenuRow
          isDestructive
          icon="trash-outline"
          label={t("profile.delete")}
          onPress={() => sheet.open(<DeleteAccountSheet />)}
        />
      </Menu>
    </>
  );
}
