import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Chip } from "../../components/Chip";
import { Column, Fill, Row } from "../../components/layout";
import { Notice } from "../../components/Notice";
import { Caption, Heading } from "../../components/Text";
import { useFinder } from "../../context/FinderContext";
import { useAccount } from "../../hooks/useAccount";

export function ResultsHeading({ count, isPartial }: { count: number; isPartial?: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { filters } = useFinder();
  const role = useAccount().data?.role;

  return (
    <Column>
      <Row>
        <Fill>
          {count > 0 && <Heading>{t("list.count", { count })}</Heading>}
          {count > 0 && filters.priceDay === "weekend" && (
            <Caption>{t("list.weekendPrices")}</Caption>
          )}
        </Fill>
        {role === "manager" && (
          <Chip
            look="tinted"
            icon="storefront-outline"
            label={t("myCamps.title")}
            onPress={() => navigation.navigate("MyCamps")}
          />
        )}
        {role === "supervisor" && (
          <Chip
            look="tinted"
            icon="shield-outline"
            label={t("moderation.title")}
            onPress={() => navigation.navigate("Moderation")}
          />
        )}
      </Row>
      {isPartial && <Notice tone="warning" message={t("list.partial")} />}
    </Column>
  );
}
