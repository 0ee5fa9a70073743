import {
  hasLookalikes,
  LIKENESSES,
  type AccountSummary,
  type Likeness,
  type NewCamp,
} from "@mashta/domain";
import { isolated, joinFacts } from "@mashta/texts";
import { useNavigation } from "@react-navigation/native";
import partition from "lodash/partition";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Caption, Text } from "../../components/controls/Text";
import { Touchable } from "../../components/controls/Touchable";
import { EmptyState } from "../../components/feedback/EmptyState";
import { Panel, Row } from "../../components/layout/containers";
import { QueryList } from "../../components/lists/QueryList";
import { AccountRow } from "../../components/moderation/AccountRow";
import { HideButton } from "../../components/moderation/Decisions";
import { useDirectory } from "../../hooks/useDirectory";
import { useAccountSummaries, useRefreshModeration } from "../../hooks/useModeration";
import { useUid } from "../../hooks/useSession";
import { sizes } from "../../theme";
import { CampFacts } from "./CampFacts";
import { WarningBox } from "./WarningBox";

/** The newest camps. Those that look like another owner's camp come first. */
export function NewCampList({ newCamps }: { newCamps: NewCamp[] }) {
  const { t } = useTranslation();
  const directory = useDirectory();
  const refresh = useRefreshModeration();
  const accounts = useAccountSummaries(newCamps.map((camp) => camp.ownerId));
  const [flagged, others] = partition(newCamps, hasLookalikes);

  return (
    <QueryList
      query={directory}
      items={directory.data && [...flagged, ...others]}
      refresh={refresh}
      itemHeight={200}
      header={
        <Caption>{t(directory.data?.isPartial ? "newCamps.partial" : "newCamps.hint")}</Caption>
      }
      empty={
        <EmptyState
          icon="sparkles-outline"
          title={t("moderation.empty.new")}
          hint={t("moderation.emptyHint")}
        />
      }
      renderItem={(camp) => <NewCampCard camp={camp} owner={accounts[camp.ownerId]} />}
    />
  );
}

function NewCampCard({ camp, owner }: { camp: NewCamp; owner: AccountSummary | undefined }) {
  const isOwn = useUid() === camp.ownerId;
  const isFlagged = hasLookalikes(camp);
  return (
    <Panel>
      <CampFacts camp={camp} />
      <AccountRow as="owner" userId={camp.ownerId} account={owner} maySuspend={!isOwn} />
      {isFlagged && (
        <WarningBox>
          {LIKENESSES.map((likeness) => (
            <Lookalikes key={likeness} likeness={likeness} camp={camp} />
          ))}
        </WarningBox>
      )}
      {isFlagged && !isOwn && (
        <Row>
          <HideButton targetKind="camp" targetId={camp.id} />
        </Row>
      )}
    </Panel>
  );
}

/** Names and opens the oldest of the camps, which is the likeliest to be the real one. */
function Lookalikes({ camp, likeness }: { camp: NewCamp; likeness: Likeness }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [oldest, ...others] = camp.lookalikes[likeness];
  if (!oldest) return null;
  const age = oldest.campNumber < camp.campNumber ? "older" : "newer";

  return (
    <Touchable
      onPress={() => navigation.navigate("CampDetail", { campId: oldest.id })}
      style={styles.lookalikes}
    >
      <Text variant="chip" color="warning">
        {t(`newCamps.likeness.${likeness}`)}
      </Text>
      <Caption color="warning" style={styles.link}>
        {joinFacts(
          t(`newCamps.${age}`, { name: isolated(oldest.name) }),
          t("camp.number", { number: oldest.campNumber }),
          others.length > 0 && t("newCamps.others", { count: others.length }),
        )}
      </Caption>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  lookalikes: { minHeight: sizes.touch },
  link: { textDecorationLine: "underline" },
});
