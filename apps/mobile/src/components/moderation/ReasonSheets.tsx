import { LIMITS, reasonField, type TargetRef } from "@mashta/domain";
import { isolated } from "@mashta/texts";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import type { HideableRef } from "../../hooks/useModeration";
import { useModerationActions } from "../../hooks/useModerationActions";
import { useUid } from "../../hooks/useSession";
import { ConfirmSheet } from "../sheets/ConfirmSheet";
import { TextSheet } from "../sheets/TextSheet";

const COMMON_REASONS = {
  camp: ["fraud", "duplicate", "untrue", "closed", "offensive"],
  review: ["offensive", "spam", "untrue", "fraud", "duplicate"],
  reply: ["offensive", "spam", "untrue", "fraud"],
  account: ["fraud", "offensive", "spam"],
} as const;

function useReasonField(subject: keyof typeof COMMON_REASONS) {
  const { t } = useTranslation();
  return {
    label: t("report.reason"),
    rule: reasonField,
    limit: LIMITS.reasonMax,
    multiline: true,
    suggestions: COMMON_REASONS[subject].map((reason) => t(`report.reasons.${reason}`)),
  };
}

export function ReportSheet(target: TargetRef) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { report } = useModerationActions();
  const field = useReasonField(target.targetKind);
  const title = t(`report.${target.targetKind}`);

  if (useUid() === null) {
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
      action={(reason) => report(target, reason)}
      doneMessage={t("report.sent")}
    />
  );
}

export function HideSheet(target: HideableRef) {
  const { t } = useTranslation();
  const { hide } = useModerationActions();
  const field = useReasonField(target.targetKind);
  const title = t(`moderation.hideTitle.${target.targetKind}`);
  return (
    <TextSheet
      {...field}
      isDestructive
      title={title}
      hint={t(`moderation.hideHint.${target.targetKind}`)}
      confirmLabel={title}
      action={(reason) => hide(target, reason)}
      doneMessage={t("moderation.hiddenDone")}
    />
  );
}

export function SuspendSheet({ userId, name }: { userId: string; name: string | undefined }) {
  const { t } = useTranslation();
  const { suspend } = useModerationActions();
  const field = useReasonField("account");
  return (
    <TextSheet
      {...field}
      isDestructive
      title={name ? t("suspension.of", { name: isolated(name) }) : t("suspension.confirm")}
      hint={t("suspension.hint")}
      confirmLabel={t("suspension.confirm")}
      action={(reason) => suspend(userId, reason)}
      doneMessage={t("suspension.done")}
    />
  );
}
