import { StyleSheet } from "react-native";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { corners, sizes, spacing, tints, type Tone } from "../../theme";
import { Icon } from "../controls/Icon";
import { Fill, Row } from "../layout/containers";
import { Caption, Text } from "../controls/Text";
import { Touchable } from "../controls/Touchable";

export type NoticeAction = { label: string; onPress: () => unknown };

type NoticeProps = { message: string; tone: Tone; action?: NoticeAction };

/** A message that stays in place, with its next step beside it. */
export function Notice({ message, tone, action }: NoticeProps) {
  useAnnouncement(message);
  return (
    <Row style={[styles.notice, { backgroundColor: tints[tone] }]}>
      <Icon
        name={tone === "primary" ? "checkmark-circle-outline" : "alert-circle-outline"}
        color={tone}
      />
      <Fill style={styles.message}>
        <Caption role="alert" color={tone}>
          {message}
        </Caption>
      </Fill>
      {action && (
        <Touchable
          aria-label={action.label}
          onPress={() => void action.onPress()}
          style={styles.action}
        >
          <Text variant="chip" color={tone} isCentred style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.gap, borderRadius: corners.input },
  message: { paddingVertical: spacing.sm },
  action: {
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    maxWidth: "35%",
    justifyContent: "center",
  },
  actionLabel: { textDecorationLine: "underline" },
});
