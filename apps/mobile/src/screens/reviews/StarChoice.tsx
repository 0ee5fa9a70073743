import type { ProblemCode } from "@mashta/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Icon } from "../../components/controls/Icon";
import { InlineError } from "../../components/forms/InlineError";
import { Panel, Row } from "../../components/layout/containers";
import { STAR_VALUES } from "../../components/reviews/Rating";
import { Heading, Text } from "../../components/controls/Text";
import { Touchable } from "../../components/controls/Touchable";
import { spacing } from "../../theme";

type StarChoiceProps = {
  campName: string;
  value: number;
  problem: ProblemCode | undefined;
  onChange: (stars: number) => void;
};

export function StarChoice({ campName, value, problem, onChange }: StarChoiceProps) {
  const { t } = useTranslation();
  const chosen = STAR_VALUES.find((stars) => stars === value);
  return (
    <Panel gap={spacing.xs} style={styles.panel}>
      <Heading isCentred>{campName}</Heading>
      <Row role="radiogroup" gap={0}>
        {STAR_VALUES.map((stars) => (
          <Touchable
            key={stars}
            role="radio"
            aria-label={t("reviews.stars", { count: stars })}
            aria-checked={stars === value}
            onPress={() => onChange(stars)}
            style={styles.star}
          >
            <Icon
              name={stars <= value ? "star" : "star-outline"}
              size={40}
              color={stars <= value ? "star" : "secondary"}
            />
          </Touchable>
        ))}
      </Row>
      <Text color="secondary">
        {chosen ? t(`reviews.verdicts.stars${chosen}`) : t("reviews.question")}
      </Text>
      {problem && <InlineError problem={problem} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: "center" },
  star: { padding: 5 },
});
