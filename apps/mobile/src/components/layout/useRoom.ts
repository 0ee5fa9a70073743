import { useWindowDimensions } from "react-native";
import { LARGEST_TEXT_SCALE } from "../controls/Text";

/** The app's breakpoints. Large text counts as a smaller window. */
export function useRoom() {
  const { width, height, fontScale } = useWindowDimensions();
  const scale = Math.min(fontScale, LARGEST_TEXT_SCALE);
  return {
    /** Half the width is too little for a field's label. */
    isNarrow: width / scale < 390,
    /** Half the width is too little for a price, or a long word beside an icon. */
    isCramped: width / scale < 300,
    isShort: height / scale < 740,
  };
}
