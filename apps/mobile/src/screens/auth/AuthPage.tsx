import { useNavigation } from "@react-navigation/native";
import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { BackButton } from "../../components/controls/BackButton";
import { FormScroll } from "../../components/forms/FormScroll";
import { Panel } from "../../components/layout/containers";
import { Logo } from "../../components/controls/Logo";
import { Page, usePagePadding } from "../../components/layout/Screen";
import { Heading, Text } from "../../components/controls/Text";
import { corners, spacing } from "../../theme";

type AuthPageProps = PropsWithChildren<{ title: string; hint?: string; below?: ReactNode }>;

/** The logo, and a form on one white card. */
export function AuthPage({ title, hint, below, children }: AuthPageProps) {
  const navigation = useNavigation();
  const marginTop = useSafeAreaInsets().top + spacing.xs;
  const padding = usePagePadding();

  return (
    <Page color="primaryWash">
      <View style={[styles.top, { marginTop }]}>
        <View style={styles.back}>{navigation.canGoBack() && <BackButton />}</View>
        <Logo size={44} />
      </View>
      <FormScroll style={[padding, styles.form]}>
        <Panel style={styles.card}>
          <Heading variant="headline">{title}</Heading>
          {hint ? <Text color="secondary">{hint}</Text> : null}
          {children}
        </Panel>
        {below}
      </FormScroll>
    </Page>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: "center", paddingBottom: spacing.sm },
  back: { position: "absolute", start: spacing.sm },
  form: { paddingTop: spacing.xs },
  card: { borderRadius: corners.panel },
});
