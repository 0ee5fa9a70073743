import { Children, type PropsWithChildren } from "react";
import { StyleSheet } from "react-native";
import { spacing } from "../../theme";
import { Column, Fill, Row } from "../layout/containers";
import { useRoom } from "../layout/useRoom";

/** Two fields side by side, or one above the other where their labels would not fit. */
export function FieldPair({ children }: PropsWithChildren) {
  if (useRoom().isNarrow) return <Column gap={spacing.gap}>{children}</Column>;
  return (
    <Row style={styles.pair}>
      {Children.map(children, (field) => (
        <Fill>{field}</Fill>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: "flex-start" },
});
