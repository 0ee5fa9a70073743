import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { pressedOpacity } from "../../theme";

type TouchableProps = Omit<PressableProps, "style"> & { style?: StyleProp<ViewStyle> };

/** Anything that can be tapped: a button to screen readers, and dimmed while pressed. */
export function Touchable({ style, ...rest }: TouchableProps) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: pressedOpacity },
});
