import type { Camp } from "@mashta/domain";
import { joinFacts } from "@mashta/texts";
import { useTranslation } from "react-i18next";
import { Tag } from "../controls/Tag";

const TONES = {
  draft: "warning",
  paused: "warning",
  published: "primary",
  waiting: "warning",
  hidden: "error",
} as const;

/** The status as its owner is told it: a draft may be paused, and a hidden camp only waiting. */
export function shownStatus(camp: Camp): keyof typeof TONES {
  if (camp.status === "hidden") return camp.hiddenBy === "hold" ? "waiting" : "hidden";
  return camp.paused ? "paused" : camp.status;
}

export function CampStatusTag({ camp, hasNumber }: { camp: Camp; hasNumber?: boolean }) {
  const { t } = useTranslation();
  const status = shownStatus(camp);
  const number = hasNumber && t("camp.number", { number: camp.campNumber });
  return <Tag tone={TONES[status]} label={joinFacts(t(`status.${status}`), number)} />;
}
