import { cityName, type Camp } from "@mashta/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useLanguage } from "../hooks/useLanguage";
import { joinFacts } from "../i18n/format";
import { Fill, Row } from "./layout";
import { Caption, Text } from "./Text";

type CampTitleProps = { camp: Pick<Camp, "name" | "campNumber" | "city">; tag?: ReactNode };

/** A camp's name, number and city, for a wide card. */
export function CampTitle({ camp, tag }: CampTitleProps) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  return (
    <>
      <Row>
        <Fill>
          <Text variant="strong" numberOfLines={2}>
            {camp.name}
          </Text>
        </Fill>
        {tag}
      </Row>
      <Caption numberOfLines={2}>
        {joinFacts(t("camp.number", { number: camp.campNumber }), cityName(camp.city, language))}
      </Caption>
    </>
  );
}
