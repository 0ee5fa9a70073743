import { isolated } from "@mashta/texts";
import { useTranslation } from "react-i18next";
import { useAccount } from "../../hooks/useAccount";
import { Notice } from "../feedback/Notice";

/** Tells the signed-in user why their account is suspended, if it is. */
export function SuspendedNotice() {
  const { t } = useTranslation();
  const suspended = useAccount().data?.suspended;
  if (!suspended) return null;
  return (
    <Notice tone="error" message={t("profile.suspended", { reason: isolated(suspended.reason) })} />
  );
}
