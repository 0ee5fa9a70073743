import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import { Caption } from "../../components/controls/Text";
import { Notice } from "../../components/feedback/Notice";
import { Fill, Row } from "../../components/layout/containers";
import type { ReadStatus } from "../../hooks/useReadStatus";
import { colors, corners, sizes, spacing } from "../../theme";

/** Says that the phone does not have every camp yet, and offers Retry if loading has stopped. */
export function StillLoading({ directory }: { directory: ReadStatus }) {
  const { t } = useTranslation();
  if (!directory.isFetching) {
    const retry = { label: t("common.retry"), onPress: directory.refetch };
    return <Notice tone="warning" message={t("list.incomplete")} action={retry} />;
  }
  return (
    <Row style={styles.loading}>
      <ActivityIndicator color={colors.primary} />
      <Fill>
        <Caption color="primary">{t("list.loading")}</Caption>
      </Fill>
    </Row>
  );
}

const styles = StyleSheet.create({
  loading: {
    minHeight: sizes.touch,
    paddingHorizontal: spacing.gap,
    borderRadius: corners.input,
    backgroundColor: colors.primaryTint,
  },
});
