import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { corners, spacing } from "../../theme";
import { CampCover } from "./CampCover";
import { Fill, Panel } from "../layout/containers";
import { Touchable } from "../controls/Touchable";
import { useRoom } from "../layout/useRoom";

type WideCardProps = PropsWithChildren<{
  coverKey: string | null | undefined;
  isPrivate?: boolean;
  /** True where the facts are prices, which need the photo's room on a narrow phone. */
  hasLongFacts?: boolean;
  onPress: () => void;
  /** Goes under the card's pressable part, so it can hold buttons. */
  footer?: ReactNode;
}>;

/** A card with a square photo at its start and facts beside it. */
export function WideCard(props: WideCardProps) {
  const { coverKey, isPrivate, hasLongFacts, onPress, footer, children } = props;
  const { isNarrow, isCramped } = useRoom();
  const side = isCramped || (isNarrow && hasLongFacts) ? 64 : 104;
  return (
    <Panel gap={spacing.sm} style={styles.card}>
      <Touchable onPress={onPress} style={styles.body}>
        <CampCover
          coverKey={coverKey}
          isPrivate={isPrivate}
          style={[styles.cover, { width: side, height: side }]}
        />
        <Fill>{children}</Fill>
      </Touchable>
      {footer}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { padding: 10 },
  body: { flexDirection: "row", alignItems: "center", gap: spacing.gap },
  cover: { borderRadius: corners.input },
});
