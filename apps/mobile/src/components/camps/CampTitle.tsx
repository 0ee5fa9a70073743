import { cityName, type Camp } from "@mashta/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useLanguage } from "../../hooks/useLanguage";
import { joinFacts, withPhonesInOrder } from "@mashta/texts";
import { Wrap } from "../layout/containers";
import { Caption, Text } from "../controls/Text";

type CampTitleProps = { camp: Pick<Camp, "name" | "campNumber" | "city">; tag?: ReactNode };

/** A camp's name, number and city, for a wide card. */
export function CampTitle({ camp, tag }: CampTitleProps) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  return (
    <>
      <Wrap style={styles.firstLine}>
        <Text variant="strong" numberOfLines={2} style={styles.name}>
          {withPhonesInOrder(camp.name)}
        </Text>
        {tag}
      </Wrap>
      <Caption numberOfLines={2}>
        {joinFacts(t("camp.number", { number: camp.campNumber }), cityName(camp.city, language))}
      </Caption>
    </>
  );
}

const styles = StyleSheet.create({
  firstLine: { justifyContent: "space-between" },
  name: { maxWidth: "100%" },
});
