import { isReview, reasonField, targetRefOf, type Target } from "@mashta/domain";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useModerationActions } from "../../hooks/useModeration";
import { useUid } from "../../hooks/useSession";
import { ConfirmSheet } from "../sheets/ConfirmSheet";
import { TextSheet } from "../sheets/TextSheet";

const COMMON_REASONS = {
  camp: ["untrue", "closed", "offensive"],
  review: ["offensive", "spam", "untrue"],
} as const;

function useReasonField(target: Target) {
  const { t } = useTranslation();
  const reasons = COMMON_REASONS[targetRefOf(target).targetKind];
  return {
    label: t("report.reason"),
    rule: reasonField,
    multiline: true,
    suggestions: reasons.map((reason) => t(`report.reasons.${reason}`)),
  };
}

export function ReportSheet({ target }: { target: Target }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const moderation = useModerationActions();
  const field = useReasonField(target);
  const uid = useUid();
  const isOwnReview = isReview(target) && target.authorId === uid;
  const title = t(isOwnReview ? "report.reply" : `report.${targetRefOf(target).targetKind}`);

  if (uid === null) {
    return (
      <ConfirmSheet
        title={title}
        hint={t("report.signInHint")}
        confirmLabel={t("auth.signIn")}
        action={() => navigation.navigate("SignIn", { returnsBack: true })}
      />
    );
  }
  return (
    <TextSheet
      {...field}
      title={title}
      hint={t("report.hint")}
      confirmLabel={t("report.send")}
      action={(reason) => moderation.report(target, reason)}
      doneMessage={t("report.sent")}
    />
  );
}

export function HideSheet({ target }: { target: Target }) {
  const { t } = useTranslation();
  const moderation = useModerationActions();
  const field = useReasonField(target);
  const title = t(`moderation.hideTitle.${targetRefOf(target).targetKind}`);
  return (
    <TextSheet
      {...field}
      title={title}
      hint={t("moderation.hideHint")}
      confirmLabel={title}
      action={(reason) => moderation.hide(target, reason)}
      doneMessage={t("moderation.hiddenDone")}
    />
  );
}
