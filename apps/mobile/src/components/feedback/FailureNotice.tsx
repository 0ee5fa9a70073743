import { problemOf, type ProblemCode } from "@mashta/domain";
import { useNavigation } from "@react-navigation/native";
import { openSettings } from "expo-linking";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Notice, type NoticeAction } from "./Notice";

type FailureNoticeProps = { error: Error | null; onRetry: () => unknown };

/** Says why an action failed, and offers the step that can help. Shows nothing without an error. */
export function FailureNotice({ error, onRetry }: FailureNoticeProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [dealtWith, setDealtWith] = useState<Error | null>(null);
  if (!error || error === dealtWith) return null;

  /** An action that fixes the cause on another screen. Pressing it also hides this notice. */
  const remedy = (label: string, go: () => unknown): NoticeAction => ({
    label,
    onPress() {
      setDealtWith(error);
      go();
    },
  });

  const retry = { label: t("common.retry"), onPress: onRetry };
  const settings = remedy(t("common.openSettings"), openSettings);
  const nextSteps: Partial<Record<ProblemCode, NoticeAction>> = {
    offline: retry,
    timedOut: retry,
    serverError: retry,
    unexpected: retry,
    locationUnknown: retry,
    cameraDenied: settings,
    locationDenied: settings,
    signInRequired: remedy(t("auth.signIn"), () =>
      navigation.navigate("SignIn", { returnsBack: true }),
    ),
    accountUnfinished: remedy(t("auth.finishTitle"), () =>
      navigation.navigate("FinishAccount", { returnsBack: true }),
    ),
  };
  const problem = problemOf(error);
  return <Notice tone="error" message={t(`problems.${problem}`)} action={nextSteps[problem]} />;
}
