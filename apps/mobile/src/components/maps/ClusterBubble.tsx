import { StyleSheet, View } from "react-native";
import { formatNumber } from "@mashta/texts";
import { colors, corners, sizes, spacing } from "../../theme";
import { Text } from "../controls/Text";

/** Stands on the map for several camps. */
export function ClusterBubble({ count }: { count: number }) {
  return (
    <View style={styles.bubble}>
      <Text variant="chip" color="inverse">
        {formatNumber(count)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    minWidth: sizes.touch,
    height: sizes.touch,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: corners.round,
    borderWidth: 3,
    borderColor: colors.card,
    backgroundColor: colors.primary,
  },
});
