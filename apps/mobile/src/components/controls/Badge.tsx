import { leftToRight } from "@mashta/texts";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { colors, corners } from "../../theme";
import { Text } from "./Text";

const LARGEST_COUNT = 99;

/** How many things wait for the person. It shows nothing for none. */
export function Badge({ count, style }: { count: number; style?: StyleProp<ViewStyle> }) {
  if (count === 0) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text variant="tag" color="inverse" isCentred>
        {count > LARGEST_COUNT ? leftToRight(`${LARGEST_COUNT}+`) : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    paddingHorizontal: 6,
    borderRadius: corners.round,
    backgroundColor: colors.error,
  },
});
