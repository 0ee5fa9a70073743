import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Chip } from "../../components/controls/Chip";
import { FailureNotice } from "../../components/feedback/FailureNotice";
import { spacing } from "../../theme";
import type { MyLocation } from "../../hooks/useMyLocation";

export function LocateButton({ isAllowed, locate, isPending, error }: MyLocation) {
  const { t } = useTranslation();
  return (
    <View style={styles.overMap}>
      <FailureNotice error={error} onRetry={locate} />
      <View style={styles.button}>
        <Chip
          icon="locate"
          label={t(isAllowed ? "picker.centreOnMe" : "picker.allowLocation")}
          isBusy={isPending}
          onPress={locate}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // At the top, since the map's own credits are at the bottom.
  overMap: {
    position: "absolute",
    top: spacing.sm,
    start: spacing.gutter,
    end: spacing.gutter,
    pointerEvents: "box-none",
  },
  button: { alignSelf: "flex-end" },
});
