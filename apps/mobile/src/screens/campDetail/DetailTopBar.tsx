import type { KnownCamp } from "@mashta/domain";
import { LinearGradient } from "expo-linear-gradient";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { HeartButton } from "../../components/camps/HeartButton";
import { BackButton } from "../../components/controls/BackButton";
import { IconButton } from "../../components/controls/IconButton";
import { Text } from "../../components/controls/Text";
import { Row } from "../../components/layout/containers";
import { LightStatusBar } from "../../components/layout/LightStatusBar";
import { useShareCamp } from "../../hooks/useShare";
import { colors, sizes, spacing } from "../../theme";
import { CampOversight } from "./CampOversight";

type DetailTopBarProps = { camp: KnownCamp; isOverPhoto: boolean };

/** Floats over the photo. Once that has scrolled away, it turns white and shows the name. */
export function DetailTopBar({ camp, isOverPhoto }: DetailTopBarProps) {
  const paddingTop = useSafeAreaInsets().top + spacing.xs;
  const isPublished = camp.status === "published";
  return (
    <Row gap={spacing.xs} style={[styles.bar, { paddingTop }, !isOverPhoto && styles.solid]}>
      {isOverPhoto && <StatusBarOverPhoto height={paddingTop} />}
      <BackButton disc={sizes.touch} />
      <Text variant="heading" numberOfLines={1} style={styles.title}>
        {!isOverPhoto && camp.name}
      </Text>
      {camp.details && <CampOversight camp={camp.details} />}
      {isPublished && <ShareButton camp={camp} />}
      {isPublished && <HeartButton card={camp} disc={sizes.touch} />}
    </Row>
  );
}

/** A shade keeps the clock and the signal bars readable, whatever the photo's colours. */
function StatusBarOverPhoto({ height }: { height: number }) {
  return (
    <>
      <LightStatusBar />
      <LinearGradient
        colors={[colors.scrim, colors.clear]}
        style={[styles.shade, { height: height * 1.5 }]}
      />
    </>
  );
}

function ShareButton({ camp }: { camp: KnownCamp }) {
  const { t } = useTranslation();
  const shareCamp = useShareCamp();
  return (
    <IconButton
      icon="share-social-outline"
      label={t("camp.share")}
      disc={sizes.touch}
      onPress={() => void shareCamp(camp)}
    />
  );
}

const styles = StyleSheet.create({
  bar: {
    position: "absolute",
    top: 0,
    start: 0,
    end: 0,
    paddingHorizontal: spacing.gap,
    paddingBottom: spacing.xs,
    pointerEvents: "box-none",
  },
  solid: {
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderColor: colors.border,
    pointerEvents: "auto",
  },
  shade: { position: "absolute", top: 0, start: 0, end: 0, pointerEvents: "none" },
  title: { flex: 1 },
});
