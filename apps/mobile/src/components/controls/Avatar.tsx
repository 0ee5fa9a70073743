import { StyleSheet, View } from "react-native";
import { colors, corners } from "../../theme";
import { Text } from "./Text";

export function initialOf(name: string): string {
  const [first = ""] = name;
  return first.toUpperCase();
}

export function Avatar({ name }: { name: string }) {
  return (
    <View aria-hidden style={styles.avatar}>
      <Text variant="strong" color="primary">
        {initialOf(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 38,
    height: 38,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corners.round,
    backgroundColor: colors.primaryTint,
  },
});
