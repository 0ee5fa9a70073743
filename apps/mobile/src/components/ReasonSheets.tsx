import { isReview, reasonField, targetOf, type Post } from "@mashta/domain";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useModerationActions } from "../hooks/useModeration";
import { useUid } from "../hooks/useSession";
import { ConfirmSheet } from "./ConfirmSheet";
import { TextSheet } from "./TextSheet";

const COMMON_REASONS = {
  camp: ["untrue", "closed", "offensive"],
  review: ["offensive", "spam", "untrue"],
} as const;

function useReasonField(post: Post) {
  const { t } = useTranslation();
  const reasons = COMMON_REASONS[targetOf(post).targetKind];
  return {
    label: t("report.reason"),
    rule: reasonField,
    multiline: true,
    suggestions: reasons.map((reason) => t(`report.reasons.${reason}`)),
  };
}

export function ReportSheet({ post }: { post: Post }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const moderation = useModerationActions();
  const field = useReasonField(post);
  const uid = useUid();
  const isOwnReview = isReview(post) && post.authorId === uid;
  const title = t(isOwnReview ? "report.reply" : `report.${targetOf(post).targetKind}`);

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
      action={(reason) => moderation.report(post, reason)}
      doneMessage={t("report.sent")}
    />
  );
}

export function HideSheet({ post }: { post: Post }) {
  const { t } = useTranslation();
  const moderation = useModerationActions();
  const field = useReasonField(post);
  const title = t(`moderation.hideTitle.${targetOf(post).targetKind}`);
  return (
    <TextSheet
      {...field}
      title={title}
      hint={t("moderation.hideHint")}
      confirmLabel={title}
      action={(reason) => moderation.hide(post, reason)}
      doneMessage={t("moderation.hiddenDone")}
    />
  );
}
