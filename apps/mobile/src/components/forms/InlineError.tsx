import type { ProblemCode } from "@mashta/domain";
import { useTranslation } from "react-i18next";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { Caption } from "../controls/Text";

export function InlineError({ problem }: { problem: ProblemCode }) {
  const { t } = useTranslation();
  const message = t(`problems.${problem}`);
  useAnnouncement(message);
  return (
    <Caption role="alert" color="error">
      {message}
    </Caption>
  );
}
