import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useToast } from "../context/ToastContext";
import { backgroundProblems } from "../stores/backgroundProblems";

export function useShowBackgroundProblems() {
  const { t } = useTranslation();
  const toast = useToast();

  useEffect(() => {
    return backgroundProblems.subscribe(({ problem }) => {
      if (problem) toast(t(`problems.${problem}`), "error");
    });
  }, [t, toast]);
}
