import { LIKENESSES, type Card, type Likeness, type Lookalikes } from "@mashta/domain";
import { isolated, joinFacts } from "@mashta/texts";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Caption, Text } from "../../components/controls/Text";
import { Touchable } from "../../components/controls/Touchable";
import { sizes } from "../../theme";

/** `listedAt` is null for a camp that has yet to be published as it is now. */
type FlaggedCamp = { lookalikes: Lookalikes; campNumber: number; listedAt: number | null };

export function LookalikeLinks({ camp }: { camp: FlaggedCamp }) {
  return LIKENESSES.map((likeness) => <Link key={likeness} likeness={likeness} camp={camp} />);
}

/** Names and opens the lookalike that was listed first, which is the likeliest to be real. */
function Link({ camp, likeness }: { camp: FlaggedCamp; likeness: Likeness }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [first, ...others] = camp.lookalikes[likeness];
  if (!first) return null;

  return (
    <Touchable
      onPress={() => navigation.navigate("CampDetail", { campId: first.id })}
      style={styles.target}
    >
      <Text variant="chip" color="warning">
        {t(`newCamps.likeness.${likeness}`)}
      </Text>
      <Caption color="warning" style={styles.link}>
        {joinFacts(
          t(`newCamps.${orderOf(first, camp)}`, { name: isolated(first.name) }),
          t("camp.number", { number: first.campNumber }),
          others.length > 0 && t("newCamps.others", { count: others.length }),
        )}
      </Caption>
    </Touchable>
  );
}

/** An older camp with newer details may have become a copy, or may only have moved its pin. */
function orderOf(lookalike: Card, camp: FlaggedCamp) {
  const wasAddedEarlier = lookalike.campNumber < camp.campNumber;
  const wasListedEarlier = camp.listedAt === null || lookalike.listedAt < camp.listedAt;
  if (wasAddedEarlier !== wasListedEarlier) return "unclear";
  return wasListedEarlier ? "earlier" : "later";
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touch },
  link: { textDecorationLine: "underline" },
});
