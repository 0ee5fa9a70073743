import type { Account } from "@mashta/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { initialOf } from "../../components/controls/Avatar";
import { BackButton } from "../../components/controls/BackButton";
import { Icon } from "../../components/controls/Icon";
import { Fill, Row } from "../../components/layout/containers";
import { LightStatusBar } from "../../components/layout/LightStatusBar";
import { Tag } from "../../components/controls/Tag";
import { Heading, Text } from "../../components/controls/Text";
import { useRoom } from "../../components/layout/useRoom";
import { colors, corners, spacing } from "../../theme";

export function ProfileTopBar() {
  return (
    <View style={[styles.topBar, { paddingTop: useSafeAreaInsets().top + spacing.xs }]}>
      <LightStatusBar />
      <BackButton color="inverse" />
    </View>
  );
}

export function ProfileHeader({ account, isGuest }: { account?: Account; isGuest: boolean }) {
  const { t } = useTranslation();
  const { isCramped } = useRoom();
  return (
    <Row gap={spacing.gutter} style={styles.header}>
      {!isCramped && (
        <View aria-hidden style={styles.ring}>
          {account ? (
            <Text variant="headline" color="inverse">
              {initialOf(account.displayName)}
            </Text>
          ) : (
            <Icon name="person-outline" size={34} color="inverse" />
          )}
        </View>
      )}
      <Fill>
        <Heading variant="figure" color="inverse">
          {account?.displayName ?? t(isGuest ? "profile.guest" : "profile.title")}
        </Heading>
        <Text color="inverse">{isGuest ? t("profile.guestHint") : account?.email}</Text>
        {account && <Tag tone="primary" label={t(`roles.${account.role}`)} style={styles.role} />}
      </Fill>
    </Row>
  );
}

const styles = StyleSheet.create({
  topBar: { paddingHorizontal: spacing.sm, backgroundColor: colors.primary },
  header: {
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.lg,
    borderBottomStartRadius: 32,
    borderBottomEndRadius: 32,
    backgroundColor: colors.primary,
  },
  ring: {
    width: 80,
    height: 80,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corners.round,
    borderWidth: 3,
    borderColor: colors.inverse,
  },
  role: { alignSelf: "flex-start", marginTop: spacing.xs },
});
