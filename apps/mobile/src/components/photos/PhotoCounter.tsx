import { useTranslation } from "react-i18next";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { leftToRight } from "@mashta/texts";
import { Tag } from "../controls/Tag";

type PhotoCounterProps = {
  index: number;
  total: number;
  /** True when more photos follow those that have loaded. */
  hasMore?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function PhotoCounter({ index, total, hasMore, style }: PhotoCounterProps) {
  const { t } = useTranslation();
  return (
    <View accessible aria-label={t("photos.numbered", { number: index + 1, total })} style={style}>
      <Tag tone="overPhoto" label={leftToRight(`${index + 1} / ${total}${hasMore ? "+" : ""}`)} />
    </View>
  );
}
