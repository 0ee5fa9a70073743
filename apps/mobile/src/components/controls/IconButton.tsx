import { StyleSheet, View } from "react-native";
import { colors, corners, sizes, type ColorName } from "../../theme";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

export type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** The width of a white disc behind the icon, for use over a photo. */
  disc?: number;
};

export function IconButton({ icon, label, onPress, color, disc }: IconButtonProps) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.centred, styles.target]}>
      {disc ? (
        <View style={[styles.centred, styles.disc, { width: disc, height: disc }]}>
          <Icon name={icon} size={disc / 2 + 2} color={color} />
        </View>
      ) : (
        <Icon name={icon} size={25} color={color} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: "center", justifyContent: "center" },
  target: { width: sizes.touch, height: sizes.touch },
  disc: { borderRadius: corners.round, backgroundColor: colors.card },
});
