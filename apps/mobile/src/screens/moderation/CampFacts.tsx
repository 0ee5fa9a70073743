import { cleanLine, formatLocalPhone, type Camp, type Card } from "@mashta/domain";
import { joinFacts, leftToRight, timeAgo, withPhonesInOrder } from "@mashta/texts";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { CampCover } from "../../components/camps/CampCover";
import { CampTitle } from "../../components/camps/CampTitle";
import { Icon } from "../../components/controls/Icon";
import { Caption } from "../../components/controls/Text";
import { Touchable } from "../../components/controls/Touchable";
import { Column, Fill } from "../../components/layout/containers";
import { useLanguage } from "../../hooks/useLanguage";
import { corners, spacing } from "../../theme";
import { Fact } from "./Fact";

/** A camp's name, phone number and dates. Its top row opens the camp's page. */
export function CampFacts({ camp }: { camp: Camp | Card }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const chevron = useLanguage().isRtl ? "chevron-back" : "chevron-forward";
  const isCard = "coverKey" in camp;
  const added = timeAgo(t, camp.createdAt);
  const listed = isCard ? timeAgo(t, camp.listedAt) : added;
  const dates = joinFacts(
    t("moderation.added", { ago: added }),
    listed !== added && t("moderation.listed", { ago: listed }),
    !isCard && t("moderation.updated", { ago: timeAgo(t, camp.updatedAt) }),
  );

  return (
    <Column>
      <Touchable
        onPress={() => navigation.navigate("CampDetail", { campId: camp.id })}
        style={styles.top}
      >
        <CampCover
          coverKey={isCard ? camp.coverKey : camp.photoKeys[0]}
          isPrivate={!isCard && camp.status !== "published"}
          style={styles.cover}
        />
        <Fill>
          <CampTitle camp={camp} />
        </Fill>
        <Icon name={chevron} size={18} color="secondary" />
      </Touchable>
      {!isCard && camp.description ? (
        <Caption numberOfLines={2}>{withPhonesInOrder(cleanLine(camp.description))}</Caption>
      ) : null}
      {camp.phone ? (
        <Fact icon="call-outline" text={leftToRight(formatLocalPhone(camp.phone))} />
      ) : null}
      <Fact icon="calendar-outline" text={dates} />
    </Column>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: "row", alignItems: "center", gap: spacing.gap },
  cover: { width: 64, height: 64, borderRadius: corners.input },
});
