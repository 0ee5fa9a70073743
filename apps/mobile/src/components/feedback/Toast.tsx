import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { cardSurface, colors, spacing, type Tone } from "../../theme";
import { Icon } from "../controls/Icon";
import { Fill, Row } from "../layout/containers";
import { Text } from "../controls/Text";

export type ToastProps = { message: string; tone: Tone };

export function Toast({ message, tone }: ToastProps) {
  const top = useSafeAreaInsets().top + spacing.xs;
  useAnnouncement(message);
  return (
    <Row role="status" style={[styles.toast, { top, backgroundColor: colors[tone] }]}>
      <Icon name={tone === "primary" ? "checkmark-circle" : "alert-circle"} color="inverse" />
      <Fill>
        <Text variant="label" color="inverse">
          {message}
        </Text>
      </Fill>
    </Row>
  );
}

const styles = StyleSheet.create({
  toast: {
    ...cardSurface,
    position: "absolute",
    start: spacing.sm,
    end: spacing.sm,
    padding: spacing.gap,
    pointerEvents: "none",
  },
});
