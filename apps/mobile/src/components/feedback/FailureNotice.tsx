import { problemOf, type ProblemCode } from "@mashta/domain";
import { useNavigation } from "@react-navigation/native";
import { openSettings } from "expo-linking";
import { useTranslation } from "react-i18next";
import { Notice, type NoticeAction } from "./Notice";

type FailureNoticeProps = { error: Error | null; onRetry: () => unknown };

/** Says why an action failed, and offers the step that can help. Shows nothing without an error. */
export function FailureNotice({ error, onRetry }: FailureNoticeProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!error) return null;

  const retry = { label: t("common.retry"), onPress: onRetry };
  const settings = { label: t("common.openSettings"), onPress: openSettings };
  const nextSteps: Partial<Record<ProblemCode, NoticeAction>> = {
    offline: retry,
    timedOut: retry,
    serverError: retry,
    unexpected: retry,
    locationUnknown: retry,
    cameraDenied: settings,
    locationDenied: settings,
    signInRequired: {
      label: t("auth.signIn"),
      onPress: () => navigation.navigate("SignIn", { returnsBack: true }),
    },
  };
  const problem = problemOf(error);
  return <Notice tone="error" message={t(`problems.${problem}`)} action={nextSteps[problem]} />;
}
