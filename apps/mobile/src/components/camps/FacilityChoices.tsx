import { facilitiesIn, FACILITY_GROUPS, facilityName, type FacilityKey } from "@mashta/domain";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useLanguage } from "../../hooks/useLanguage";
import { ChoiceChip } from "../controls/Chip";
import { Caption } from "../controls/Text";
import { Column, Wrap } from "../layout/containers";

type FacilityChoicesProps<Other> = {
  chosen: (FacilityKey | Other)[];
  onChange: (chosen: (FacilityKey | Other)[]) => void;
};

/** The built-in facilities, to switch on and off. Any others in `chosen` stay as they are. */
export function FacilityChoices<Other>({ chosen, onChange }: FacilityChoicesProps<Other>) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const toggle = (facility: FacilityKey) =>
    onChange(
      chosen.includes(facility)
        ? chosen.filter((other) => other !== facility)
        : [...chosen, facility],
    );

  return (
    <Column>
      {FACILITY_GROUPS.map((group) => (
        <View key={group}>
          <Caption role="heading">{t(`facilityGroups.${group}`)}</Caption>
          <Wrap>
            {facilitiesIn(group).map((facility) => (
              <ChoiceChip
                key={facility}
                role="checkbox"
                label={facilityName(facility, language)}
                isChosen={chosen.includes(facility)}
                onPress={() => toggle(facility)}
              />
            ))}
          </Wrap>
        </View>
      ))}
    </Column>
  );
}
