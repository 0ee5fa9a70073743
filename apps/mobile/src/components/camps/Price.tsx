import type { PriceUnit } from "@mashta/domain";
import { useTranslation } from "react-i18next";
import { formatPrice } from "@mashta/texts";
import { Caption, Text } from "../controls/Text";

type PriceProps = { riyals: number; unit: PriceUnit; isLarge?: boolean };

export function Price({ riyals, unit, isLarge }: PriceProps) {
  const { t } = useTranslation();
  return (
    <Text variant={isLarge ? "figure" : "strong"} color="primary">
      {formatPrice(t, riyals)} <Caption>{t(`camp.${unit}`)}</Caption>
    </Text>
  );
}
