import { formatAverage, type Camp } from "@mashta/domain";
import { useTranslation } from "react-i18next";
import { formatNumber, joinFacts, LTR_END, LTR_START } from "@mashta/texts";
import { Icon } from "../controls/Icon";
import { Row } from "../layout/containers";
import { Caption, Text } from "../controls/Text";

export const STAR_VALUES = [1, 2, 3, 4, 5] as const;

/** "4.8 (26)" beside a star, or "—" for a camp with no reviews. */
export function Rating({ totals }: { totals: Pick<Camp, "ratingSum" | "ratingCount"> }) {
  const { t } = useTranslation();
  const average = formatAverage(totals);
  const count = totals.ratingCount;
  const spoken =
    count > 0
      ? joinFacts(t("reviews.average", { average }), t("reviews.count", { count }))
      : t("reviews.none");

  return (
    <Row gap={3}>
      <Icon name="star" size={14} color={count > 0 ? "star" : "inputBorder"} />
      <Caption aria-label={spoken}>
        {LTR_START}
        <Text variant="chip">{average}</Text>
        {count > 0 && ` (${formatNumber(count)})`}
        {LTR_END}
      </Caption>
    </Row>
  );
}

export function Stars({ count }: { count: number }) {
  const { t } = useTranslation();
  return (
    <Row gap={1} accessible role="img" aria-label={t("reviews.stars", { count })}>
      {STAR_VALUES.map((value) => (
        <Icon key={value} name="star" size={15} color={value <= count ? "star" : "border"} />
      ))}
    </Row>
  );
}
