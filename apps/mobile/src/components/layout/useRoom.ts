import { useWindowDimensions } from "react-native";
import { LARGEST_TEXT_SCALE } from "../controls/Text";

/** How much room the window has for words. Large text leaves as little as a small phone does. */
export function useRoom() {
  const { width, height, fontScale } = useWindowDimensions();
  const scale = Math.min(fontScale, LARGEST_TEXT_SCALE);
  return {
    /** Half the width does not hold a field's label. */
    isNarrow: width / scale < 390,
    /** Half the width does not hold a price, or a long word beside an icon. */
    isCramped: width / scale < 300,
    isShort: height / scale < 740,
  };
}
