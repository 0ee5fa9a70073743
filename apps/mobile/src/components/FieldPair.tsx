import { Children, type PropsWithChildren } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { spacing } from "../theme";
import { Column, Fill, Row } from "./layout";

const NARROWEST_FOR_TWO = 390;

/** Two fields side by side, or one above the other where their labels would not fit. */
export function FieldPair({ children }: PropsWithChildren) {
  const { width, fontScale } = useWindowDimensions();
  if (width / fontScale < NARROWEST_FOR_TWO) return <Column gap={spacing.gap}>{children}</Column>;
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
