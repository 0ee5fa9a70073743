import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { Column, Panel } from "../../components/layout/containers";
import { Notice } from "../../components/feedback/Notice";
import { NotLoaded } from "../../components/feedback/NotLoaded";
import { Page, usePagePadding } from "../../components/layout/Screen";
import { SuspendedNotice } from "../../components/moderation/SuspendedNotice";
import { useAccount } from "../../hooks/useAccount";
import { useUid } from "../../hooks/useSession";
import { spacing } from "../../theme";
import { SignInButtons } from "../auth/SignInButtons";
import { AccountMenu } from "./AccountMenu";
import { AppMenu } from "./AppMenu";
import { LeavingMenu } from "./LeavingMenu";
import { ProfileHeader, ProfileTopBar } from "./ProfileHeader";
import { Shortcuts } from "./Shortcuts";

export function ProfileScreen() {
  const { t } = useTranslation();
  const padding = usePagePadding();
  const isGuest = useUid() === null;
  const accountQuery = useAccount();
  const account = accountQuery.data ?? undefined;

  return (
    <Page>
      <ProfileTopBar />
      <ScrollView bounces={false}>
        <ProfileHeader account={account} isGuest={isGuest} />
        <Column gap={spacing.gap} style={padding}>
          {isGuest && (
            <Panel>
              <SignInButtons />
            </Panel>
          )}
          {!isGuest && !account && (
            <NotLoaded query={accountQuery} skeleton={{ rows: 1, height: 96 }} />
          )}
          {account?.deleting && <Notice tone="error" message={t("profile.deleting")} />}
          <SuspendedNotice />
          <Shortcuts role={account?.role} />
          {account && !account.deleting && !account.suspended && <AccountMenu account={account} />}
          <AppMenu />
          {!isGuest && <LeavingMenu />}
        </Column>
      </ScrollView>
    </Page>
  );
}
