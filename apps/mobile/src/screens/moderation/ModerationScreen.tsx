import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { EmptyState } from "../../components/feedback/EmptyState";
import { Row } from "../../components/layout/containers";
import { QueryList } from "../../components/lists/QueryList";
import { RadioChips } from "../../components/controls/RadioChips";
import { Screen } from "../../components/layout/Screen";
import { Text } from "../../components/controls/Text";
import { Touchable } from "../../components/controls/Touchable";
import {
  useModerationActions,
  useModerationQueue,
  type ModerationQueue,
} from "../../hooks/useModeration";
import { colors, sizes } from "../../theme";
import { ModerationCard } from "./ModerationCard";

const STATES = ["reported", "hidden"] as const;
const KINDS = ["review", "camp"] as const;

export function ModerationScreen() {
  const { t } = useTranslation();
  const [queue, setQueue] = useState<ModerationQueue>({ state: "reported", targetKind: "review" });
  const targets = useModerationQueue(queue);
  const { refresh } = useModerationActions();

  return (
    <Screen title={t("moderation.title")}>
      <Row role="tablist" gap={0} style={styles.tabs}>
        {STATES.map((state) => (
          <Tab
            key={state}
            label={t(`moderation.${state}`)}
            isChosen={state === queue.state}
            onPress={() => setQueue({ ...queue, state })}
          />
        ))}
      </Row>
      <QueryList
        query={targets}
        items={targets.data}
        refresh={refresh}
        itemHeight={180}
        header={
          <RadioChips
            values={KINDS}
            chosen={queue.targetKind}
            labelOf={(kind) => t(`moderation.${kind}`)}
            onChoose={(targetKind) => setQueue({ ...queue, targetKind })}
          />
        }
        empty={
          <EmptyState
            icon="shield-checkmark-outline"
            title={t(`moderation.empty.${queue.state}`)}
            hint={t("moderation.emptyHint")}
          />
        }
        renderItem={(target) => <ModerationCard target={target} />}
      />
    </Screen>
  );
}

function Tab({
  label,
  isChosen,
  onPress,
}: {
  label: string;
  isChosen: boolean;
  onPress: () => void;
}) {
  return (
    <Touchable
      role="tab"
      aria-selected={isChosen}
      onPress={onPress}
      style={[styles.tab, isChosen && styles.chosenTab]}
    >
      <Text variant="label" color={isChosen ? "primary" : "secondary"} isCentred>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tabs: { backgroundColor: colors.card },
  tab: {
    flex: 1,
    minHeight: sizes.touch + 4,
    justifyContent: "center",
    borderBottomWidth: 2,
    borderColor: colors.border,
  },
  chosenTab: { borderColor: colors.primary },
});
