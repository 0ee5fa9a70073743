import { cleanLine, type Report } from "@mashta/domain";
import { joinFacts, timeAgo, withPhonesInOrder } from "@mashta/texts";
import uniq from "lodash/uniq";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Caption, Text } from "../../components/controls/Text";
import { Wrap } from "../../components/layout/containers";
import { WarningBox } from "./WarningBox";

/** Every reason on a line of its own, newest first. One that several people gave is counted. */
export function Reasons({ reports }: { reports: Report[] }) {
  const { t } = useTranslation();
  const given = reports.flatMap(({ reason, otherReasons }) => [reason, ...otherReasons]);

  function countAndAge(reason: string) {
    const count = given.filter((each) => each === reason).length;
    // Only a report's latest reason has a date.
    const dated = reports.find((report) => report.reason === reason);
    return joinFacts(
      count > 1 && t("moderation.reports", { count }),
      dated !== undefined && timeAgo(t, dated.createdAt),
    );
  }

  return (
    <WarningBox>
      <Text variant="label" color="warning">
        {t("moderation.reports", { count: reports.length })}
      </Text>
      {uniq(given).map((reason) => (
        <Wrap key={reason} style={styles.line}>
          <Caption color="text" style={styles.reason}>
            {withPhonesInOrder(cleanLine(reason))}
          </Caption>
          <Caption color="warning">{countAndAge(reason)}</Caption>
        </Wrap>
      ))}
    </WarningBox>
  );
}

const styles = StyleSheet.create({
  line: { justifyContent: "space-between" },
  reason: { maxWidth: "100%" },
});
