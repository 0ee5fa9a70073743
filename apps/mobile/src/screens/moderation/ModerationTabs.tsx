import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Badge } from "../../components/controls/Badge";
import { Icon } from "../../components/controls/Icon";
import { Text } from "../../components/controls/Text";
import { Touchable } from "../../components/controls/Touchable";
import { Row, Wrap } from "../../components/layout/containers";
import { colors, sizes, spacing } from "../../theme";

/** A count is red where something waits for a decision, and grey where all is decided. */
const TABS = [
  { tab: "reported", icon: "flag-outline", isDecided: false },
  { tab: "waiting", icon: "time-outline", isDecided: false },
  { tab: "new", icon: "sparkles-outline", isDecided: false },
  { tab: "hidden", icon: "eye-off-outline", isDecided: true },
  { tab: "suspended", icon: "ban-outline", isDecided: true },
] as const;

export type Tab = (typeof TABS)[number]["tab"];

type ModerationTabsProps = {
  chosen: Tab;
  counts: Record<Tab, number>;
  onChoose: (tab: Tab) => void;
};

export function ModerationTabs({ chosen, counts, onChoose }: ModerationTabsProps) {
  const { t } = useTranslation();
  return (
    <Wrap role="tablist" gap={0} style={styles.tabs}>
      {TABS.map(({ tab, icon, isDecided }) => {
        const color = tab === chosen ? "primary" : "secondary";
        return (
          <Touchable
            key={tab}
            role="tab"
            aria-label={t(`moderation.tabs.${tab}`)}
            aria-valuetext={counts[tab] > 0 ? String(counts[tab]) : undefined}
            aria-selected={tab === chosen}
            onPress={() => onChoose(tab)}
            style={[styles.tab, tab === chosen && styles.chosenTab]}
          >
            <Row gap={spacing.xs}>
              <Icon name={icon} color={color} />
              <Badge count={counts[tab]} style={isDecided && styles.quietBadge} />
            </Row>
            <Text variant="tag" color={color} isCentred>
              {t(`moderation.tabs.${tab}`)}
            </Text>
          </Touchable>
        );
      })}
    </Wrap>
  );
}

const styles = StyleSheet.create({
  tabs: { alignItems: "stretch", backgroundColor: colors.card },
  tab: {
    flexGrow: 1,
    minWidth: sizes.control,
    alignItems: "center",
    justifyContent: "flex-end",
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    paddingHorizontal: 2,
    borderBottomWidth: 2,
    borderColor: colors.border,
  },
  chosenTab: { borderColor: colors.primary },
  quietBadge: { backgroundColor: colors.secondary },
});
