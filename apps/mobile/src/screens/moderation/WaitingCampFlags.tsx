import { hasLookalikes, spotOf, withLookalikes, type Camp } from "@mashta/domain";
import compact from "lodash/compact";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "../../components/controls/Text";
import { useCards, useIsDirectoryComplete } from "../../hooks/useDirectory";
import { useIsPhoneHeld } from "../../hooks/useModeration";
import { LookalikeLinks } from "./LookalikeLinks";
import { WarningBox } from "./WarningBox";

/** What a supervisor should know before approving a camp. */
export function WaitingCampFlags({ camp }: { camp: Camp }) {
  const { t } = useTranslation();
  const phoneCheck = useIsPhoneHeld(camp.phone);
  const hasAllCards = useIsDirectoryComplete();
  const cards = useCards();
  const flagged = useMemo(() => {
    const pin = spotOf(camp);
    return pin && withLookalikes([{ ...camp, ...pin }], cards).find(hasLookalikes);
  }, [camp, cards]);
  const warnings = compact([
    phoneCheck.data && t("suspension.phoneHeld"),
    phoneCheck.isLoadingError && t("suspension.phoneUnchecked"),
    !hasAllCards && t("newCamps.partial"),
  ]);
  if (warnings.length === 0 && !flagged) return null;

  return (
    <WarningBox>
      {warnings.map((warning) => (
        <Text key={warning} variant="chip" color="warning">
          {warning}
        </Text>
      ))}
      {flagged && <LookalikeLinks camp={flagged} />}
    </WarningBox>
  );
}
