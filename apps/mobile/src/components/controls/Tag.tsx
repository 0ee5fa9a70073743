import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { colors, corners, spacing, tints, type Tone } from "../../theme";
import { Text } from "./Text";

type TagProps = { label: string; tone: Tone | "overPhoto"; style?: StyleProp<ViewStyle> };

export function Tag({ label, tone, style }: TagProps) {
  const isOverPhoto = tone === "overPhoto";
  return (
    <View
      style={[styles.tag, { backgroundColor: isOverPhoto ? colors.overPhoto : tints[tone] }, style]}
    >
      <Text variant="tag" color={isOverPhoto ? "inverse" : tone} isCentred>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { paddingHorizontal: spacing.sm, borderRadius: corners.tag },
});
