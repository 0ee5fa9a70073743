import { facilityName, type KnownCamp } from "@mashta/domain";
import { withPhonesInOrder } from "@mashta/texts";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { Pill } from "../../components/controls/Chip";
import { Icon } from "../../components/controls/Icon";
import { Column, Fill, Row, Wrap } from "../../components/layout/containers";
import { Heading, Text } from "../../components/controls/Text";
import { useLanguage } from "../../hooks/useLanguage";
import { spacing } from "../../theme";

export function CampAbout({ camp }: { camp: KnownCamp }) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  return (
    <>
      {camp.facilities.length > 0 && (
        <Section title={t("camp.facilities")}>
          <Wrap>
            {camp.facilities.map((facility) => (
              <Pill key={facility} look="flat" label={facilityName(facility, language)} />
            ))}
          </Wrap>
        </Section>
      )}
      {camp.details && camp.details.features.length > 0 && (
        <Section title={t("camp.features")}>
          {camp.details.features.map((feature) => (
            <Row key={feature}>
              <Icon name="checkmark-circle" size={18} color="primary" />
              <Fill>
                <Text>{withPhonesInOrder(feature)}</Text>
              </Fill>
            </Row>
          ))}
        </Section>
      )}
      {camp.details && camp.details.description !== "" && (
        <Section title={t("camp.description")}>
          <Text selectable>{withPhonesInOrder(camp.details.description)}</Text>
        </Section>
      )}
    </>
  );
}

function Section({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <Column gap={spacing.xs}>
      <Heading>{title}</Heading>
      {children}
    </Column>
  );
}
