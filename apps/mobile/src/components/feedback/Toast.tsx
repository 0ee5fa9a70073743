import { use } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import { CurrentToastContext } from "../../context/ToastContext";
import { colors, spacing } from "../../theme";
import { Icon } from "../controls/Icon";
import { Text } from "../controls/Text";
import { Fill, Row } from "../layout/containers";

/** The current toast, if any. It takes a strip of the layout, so it can never cover a control. */
export function Toast({ style }: { style?: ViewStyle }) {
  const toast = use(CurrentToastContext);
  if (!toast) return null;

  const icon = toast.tone === "primary" ? "checkmark-circle" : "alert-circle";
  // The buttons' green would make the strip look like one more button.
  const backgroundColor = toast.tone === "primary" ? colors.night : colors[toast.tone];
  return (
    <View accessible role="status" style={[{ backgroundColor }, style]}>
      <Row style={styles.content}>
        <Icon name={icon} color="inverse" />
        <Fill>
          <Text variant="label" color="inverse">
            {toast.message}
          </Text>
        </Fill>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.gap },
});
