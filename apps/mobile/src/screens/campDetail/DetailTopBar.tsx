import type { Card } from "@mashta/domain";
import { LinearGradient } from "expo-linear-gradient";
import { useTranslation } from "react-i18next";
import { Share, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { BackButton } from "../../components/controls/BackButton";
import { HeartButton } from "../../components/camps/HeartButton";
import { IconButton } from "../../components/controls/IconButton";
import { Row } from "../../components/layout/containers";
import { LightStatusBar } from "../../components/layout/LightStatusBar";
import { Text } from "../../components/controls/Text";
import { useToast } from "../../context/ToastContext";
import { sharedMapLink } from "../../device/links";
import { formatPrice } from "@mashta/texts";
import { colors, sizes, spacing } from "../../theme";

type DetailTopBarProps = {
  /** Missing for a camp that is not published, which can be neither shared nor saved. */
  card: Card | null | undefined;
  /** Given once the photo has scrolled away, which turns the bar white. */
  title: string | undefined;
};

export function DetailTopBar({ card, title }: DetailTopBarProps) {
  const paddingTop = useSafeAreaInsets().top + spacing.xs;
  return (
    <Row style={[styles.bar, { paddingTop }, title !== undefined && styles.solid]}>
      {title === undefined && <StatusBarOverPhoto height={paddingTop} />}
      <BackButton disc={sizes.touch} />
      <Text variant="heading" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      {card && <ShareButton card={card} />}
      {card && <HeartButton card={card} disc={sizes.touch} />}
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

function ShareButton({ card }: { card: Card }) {
  const { t } = useTranslation();
  const toast = useToast();

  function share() {
    const lines = [
      t("camp.shareText", { name: card.name, number: card.campNumber }),
      `${formatPrice(t, card.priceSar)} ${t(`camp.${card.priceUnit}`)}`,
      sharedMapLink(card),
    ];
    Share.share({ message: lines.join("\n") }).catch(() =>
      toast(t("problems.noAppForLink"), "error"),
    );
  }

  return (
    <IconButton
      icon="share-social-outline"
      label={t("camp.share")}
      disc={sizes.touch}
      onPress={share}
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
