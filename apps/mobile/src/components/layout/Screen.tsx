import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, sizes, spacing, type ColorName } from "../../theme";
import { BackButton } from "../controls/BackButton";
import { Heading } from "../controls/Text";
import { Toast } from "../feedback/Toast";
import { AboveKeyboard, Fill, Row, Wrap } from "./containers";

type PageProps = PropsWithChildren<{ color?: ColorName; footer?: ReactNode }>;

/** The root of every screen: its content, then the toast, then the footer in a bottom bar. */
export function Page({ color = "page", footer, children }: PageProps) {
  const insets = useSafeAreaInsets();
  return (
    <AboveKeyboard color={color}>
      <Fill>{children}</Fill>
      <Toast style={{ paddingBottom: footer ? 0 : insets.bottom }} />
      {footer ? <BottomBar>{footer}</BottomBar> : null}
    </AboveKeyboard>
  );
}

/** The white band at the top, which reaches under the status bar. */
export function TopBar({ children }: PropsWithChildren) {
  return <View style={[styles.topBar, { paddingTop: useSafeAreaInsets().top }]}>{children}</View>;
}

/** The white band at the bottom, for a screen's main action. */
function BottomBar({ children }: PropsWithChildren) {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom + spacing.xs, spacing.gap);
  return <View style={[styles.bottomBar, { paddingBottom }]}>{children}</View>;
}

type TitleBarProps = { title: string; action?: ReactNode };

function TitleBar({ title, action }: TitleBarProps) {
  return (
    <TopBar>
      <Row style={styles.titleRow}>
        <BackButton />
        <Wrap style={styles.titleAndAction}>
          <Heading style={styles.title}>{title}</Heading>
          {action}
        </Wrap>
      </Row>
    </TopBar>
  );
}

type ScreenProps = PropsWithChildren<TitleBarProps & { footer?: ReactNode }>;

export function Screen({ title, action, footer, children }: ScreenProps) {
  return (
    <Page footer={footer}>
      <TitleBar title={title} action={action} />
      <Fill>{children}</Fill>
    </Page>
  );
}

/** The padding for content that runs to the bottom edge of the phone. */
export function usePagePadding() {
  return { padding: spacing.gutter, paddingBottom: useSafeAreaInsets().bottom + spacing.gutter };
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  topBar: { backgroundColor: colors.card, borderBottomWidth: 1, borderColor: colors.border },
  titleRow: { minHeight: sizes.control, paddingStart: spacing.sm, paddingEnd: spacing.gutter },
  titleAndAction: { flex: 1, justifyContent: "space-between", paddingVertical: spacing.xs },
  title: { maxWidth: "100%" },
  bottomBar: {
    gap: spacing.sm,
    paddingTop: spacing.gap,
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
});
