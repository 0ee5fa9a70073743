import type { ReactElement } from "react";
import { Chip } from "../../components/controls/Chip";
import type { IconName } from "../../components/controls/Icon";
import { useRoom } from "../../components/layout/useRoom";
import { useSheet } from "../../context/SheetContext";

type SheetChipProps = {
  icon: IconName;
  /** What is being chosen. Only a screen reader says it. */
  subject: string;
  choice: string;
  isActive?: boolean;
  sheet: ReactElement;
};

/** Shows the current choice, and opens the sheet that changes it. */
export function SheetChip({ icon, subject, choice, isActive, sheet }: SheetChipProps) {
  const { open } = useSheet();
  const { isCramped } = useRoom();
  return (
    <Chip
      look={isActive ? "tinted" : "plain"}
      icon={icon}
      endIcon={isCramped ? undefined : "chevron-down"}
      label={choice}
      spokenLabel={`${subject}: ${choice}`}
      numberOfLines={1}
      onPress={() => open(sheet)}
    />
  );
}
