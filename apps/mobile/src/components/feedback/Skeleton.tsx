import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, corners, spacing } from "../../theme";
import { Column, Row } from "../layout/containers";

export type SkeletonShape = { rows: number; columns?: number; height: number };

/** Grey blocks where content is about to be. */
export function Skeleton({ rows, columns = 1, height }: SkeletonShape) {
  const { t } = useTranslation();
  return (
    <Column accessible role="progressbar" aria-label={t("common.loading")} gap={spacing.gap}>
      {Array.from({ length: rows }, (_, row) => (
        <Row key={row} gap={spacing.gap}>
          {Array.from({ length: columns }, (_, column) => (
            <View key={column} style={[styles.block, { height }]}>
              <View style={styles.line} />
              <View style={[styles.line, styles.short]} />
            </View>
          ))}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  block: {
    flex: 1,
    justifyContent: "flex-end",
    gap: spacing.sm,
    padding: spacing.gutter,
    borderRadius: corners.card,
    backgroundColor: colors.border,
  },
  line: { width: "75%", height: 12, borderRadius: corners.tag, backgroundColor: colors.page },
  short: { width: "45%" },
});
