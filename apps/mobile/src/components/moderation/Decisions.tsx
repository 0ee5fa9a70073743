import {
  isReview,
  replyRefOf,
  targetRefOf,
  type Camp,
  type Report,
  type Review,
  type Target,
} from "@mashta/domain";
import { useTranslation } from "react-i18next";
import { useSheet } from "../../context/SheetContext";
import type { HideableRef } from "../../hooks/useModeration";
import { useModerationActions } from "../../hooks/useModerationActions";
import { ActionButton } from "../controls/ActionButton";
import { Button } from "../controls/Button";
import { DeleteReplySheet } from "../reviews/ReplySheets";
import { HideSheet } from "./ReasonSheets";

export function HideButton(target: HideableRef) {
  const { t } = useTranslation();
  const sheet = useSheet();
  return (
    <Button
      grows
      look="danger"
      icon="eye-off-outline"
      label={t("moderation.hide")}
      onPress={() => sheet.open(<HideSheet {...target} />)}
    />
  );
}

export function HideOrDismiss({ target, reports }: { target: Target; reports: Report[] }) {
  const { t } = useTranslation();
  const { dismiss } = useModerationActions();
  return (
    <ActionButton
      label={t("moderation.dismiss")}
      action={() => dismiss(targetRefOf(target), reports)}
      doneMessage={t("moderation.dismissedDone")}
      beside={<HideButton {...targetRefOf(target)} />}
    />
  );
}

export function RemoveReplyOrDismiss({ review, reports }: { review: Review; reports: Report[] }) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const { dismiss } = useModerationActions();
  return (
    <ActionButton
      label={t("moderation.dismiss")}
      action={() => dismiss(replyRefOf(review), reports)}
      doneMessage={t("moderation.dismissedDone")}
      beside={
        <Button
          grows
          look="danger"
          label={t("moderation.removeReply")}
          onPress={() => sheet.open(<DeleteReplySheet review={review} />)}
        />
      }
    />
  );
}

/** How a hidden camp or review comes back. What a suspension hid returns only when it is lifted. */
export function ApproveOrUnhide({ target }: { target: Target }) {
  const { t } = useTranslation();
  const { approve, unhide } = useModerationActions();
  if (target.hiddenBy === "suspension") return null;

  const stillHidden = (hiddenBy: Camp["hiddenBy"]) =>
    hiddenBy && t(`moderation.stillHiddenBy.${hiddenBy}`);
  return !isReview(target) && target.hiddenBy === "hold" ? (
    <ActionButton
      label={t("moderation.approve")}
      action={() => approve(target)}
      doneMessage={t("moderation.approvedDone")}
      warningFor={stillHidden}
      beside={<HideButton {...targetRefOf(target)} />}
    />
  ) : (
    <ActionButton
      label={t("moderation.unhide")}
      action={() => unhide(target)}
      doneMessage={t("moderation.unhiddenDone")}
      warningFor={stillHidden}
    />
  );
}
