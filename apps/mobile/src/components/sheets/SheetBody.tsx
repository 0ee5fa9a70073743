import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { useSheet } from "../../context/SheetContext";
import { spacing } from "../../theme";
import { IconButton } from "../controls/IconButton";
import { Column, Fill, Row } from "../layout/containers";
import { Heading, Text } from "../controls/Text";

export function SheetTitle({ title }: { title: string }) {
  const { t } = useTranslation();
  const sheet = useSheet();
  return (
    <Row style={styles.title}>
      <Fill>
        <Heading>{title}</Heading>
      </Fill>
      <IconButton icon="close" color="secondary" label={t("common.close")} onPress={sheet.cancel} />
    </Row>
  );
}

type SheetBodyProps = PropsWithChildren<{ title: string; hint?: string; footer?: ReactNode }>;

/** What goes in a bottom sheet: a title, content that scrolls, and buttons that stay in view. */
export function SheetBody({ title, hint, footer, children }: SheetBodyProps) {
  return (
    <>
      <SheetTitle title={title} />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {hint ? <Text color="secondary">{hint}</Text> : null}
        {children}
      </ScrollView>
      {footer ? <Column style={styles.footer}>{footer}</Column> : null}
    </>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: spacing.gap, paddingStart: spacing.gutter, paddingEnd: spacing.sm },
  content: { gap: spacing.gap, paddingHorizontal: spacing.gutter, paddingBottom: spacing.gap },
  footer: { padding: spacing.gutter, paddingTop: spacing.sm },
});
