import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import welcomePicture from "../../assets/welcome.webp";
import { Button } from "../components/controls/Button";
import { Notice } from "../components/feedback/Notice";
import { Column } from "../components/layout/containers";
import { LightStatusBar } from "../components/layout/LightStatusBar";
import { Logo } from "../components/controls/Logo";
import { Heading, Text } from "../components/controls/Text";
import { Page } from "../components/layout/Screen";
import { useRoom } from "../components/layout/useRoom";
import { useChangeLanguage, useLanguage } from "../hooks/useLanguage";
import { useSessionActions, useSessionEndedBy, useUid } from "../hooks/useSession";
import { LANGUAGE_NAMES } from "../i18n/languageNames";
import { useEnterApp } from "../navigation/useEnterApp";
import { colors, corners, spacing } from "../theme";
import { SignInButtons } from "./auth/SignInButtons";

export function WelcomeScreen() {
  const { t } = useTranslation();
  const otherLanguage = useLanguage().language === "ar" ? "en" : "ar";
  const changeLanguage = useChangeLanguage();
  const endedBy = useSessionEndedBy();
  const needsExplaining = endedBy === "expiry" || endedBy === "deletion";
  const insets = useSafeAreaInsets();
  // A short window gets a smaller greeting, so that every way in shows without scrolling.
  const { isShort } = useRoom();
  const headline = isShort ? "figure" : "headline";

  return (
    <Page color="card">
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <LightStatusBar />
        <View
          style={[
            styles.picture,
            isShort && styles.shortPicture,
            { paddingTop: insets.top + spacing.gutter },
          ]}
        >
          <Image source={welcomePicture} contentPosition="bottom" style={StyleSheet.absoluteFill} />
          <View style={styles.badge}>
            <Logo size={isShort ? 32 : 64} />
          </View>
          <Heading variant={isShort ? "headline" : "display"} color="inverse">
            {t("common.appName")}
          </Heading>
        </View>

        <Column gap={10} style={[styles.sheet, { paddingBottom: insets.bottom + spacing.gap }]}>
          <View>
            <Text variant={headline} isCentred>
              {t("welcome.headline")}
            </Text>
            <Text variant={headline} color="primary" isCentred>
              {t("welcome.headlineEnd")}
            </Text>
          </View>
          {needsExplaining && (
            <Notice
              tone={endedBy === "deletion" ? "primary" : "warning"}
              message={t(`welcome.${endedBy}`)}
            />
          )}
          {!isShort && !needsExplaining && (
            <Text color="secondary" isCentred style={styles.pitch}>
              {t("welcome.pitch")}
            </Text>
          )}
          <GuestButton />
          <SignInButtons />
          <Button
            look="plain"
            icon="globe-outline"
            label={LANGUAGE_NAMES[otherLanguage]}
            onPress={() => changeLanguage(otherLanguage)}
          />
        </Column>
      </ScrollView>
    </Page>
  );
}

function GuestButton() {
  const { t } = useTranslation();
  const uid = useUid();
  const { signOut } = useSessionActions();
  const enterApp = useEnterApp();

  function enterAsGuest() {
    // A registration that was cut halfway has signed the person in.
    if (uid !== null) void signOut();
    enterApp();
  }
  return <Button label={t("welcome.guest")} onPress={enterAsGuest} />;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  picture: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    // Keeps the name above the tent, which scales with the width.
    paddingBottom: "56%",
    backgroundColor: colors.night,
  },
  shortPicture: { flexDirection: "row", gap: spacing.sm },
  badge: { padding: 10, borderRadius: corners.panel, backgroundColor: colors.card },
  sheet: {
    marginTop: -corners.panel,
    padding: spacing.gutter,
    borderTopStartRadius: corners.panel,
    borderTopEndRadius: corners.panel,
    backgroundColor: colors.card,
  },
  pitch: { marginBottom: spacing.sm },
});
