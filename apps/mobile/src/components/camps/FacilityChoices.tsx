import { FACILITY_KEYS, facilityName, type FacilityKey } from "@mashta/domain";
import { useLanguage } from "../../hooks/useLanguage";
import { ChoiceChip } from "../controls/Chip";
import { Wrap } from "../layout/containers";

type FacilityChoicesProps<Other> = {
  chosen: (FacilityKey | Other)[];
  onChange: (chosen: (FacilityKey | Other)[]) => void;
};

/** The built-in facilities, to switch on and off. Any others in `chosen` stay as they are. */
export function FacilityChoices<Other>({ chosen, onChange }: FacilityChoicesProps<Other>) {
  const { language } = useLanguage();
  const toggle = (facility: FacilityKey) =>
    onChange(
      chosen.includes(facility)
        ? chosen.filter((other) => other !== facility)
        : [...chosen, facility],
    );

  return (
    <Wrap>
      {FACILITY_KEYS.map((facility) => (
        <ChoiceChip
          key={facility}
          role="checkbox"
          label={facilityName(facility, language)}
          isChosen={chosen.includes(facility)}
          onPress={() => toggle(facility)}
        />
      ))}
    </Wrap>
  );
}
