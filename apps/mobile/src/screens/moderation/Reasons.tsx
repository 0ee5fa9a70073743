import { cleanLine, type Report } from "@mashta/domain";
import { joinFacts, timeAgo, withPhonesInOrder } from "@mashta/texts";
import uniqBy from "lodash/uniqBy";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Caption, Text } from "../../components/controls/Text";
import { Wrap } from "../../components/layout/containers";
import { WarningBox } from "./WarningBox";

/** Every reason on a line of its own, newest first. One that several people gave is counted. */
export function Reasons({ reports }: { reports: Report[] }) {
  const { t } = useTranslation();

  function countAndAge({ reason, createdAt }: Report) {
    const count = reports.filter((report) => report.reason === reason).length;
    return joinFacts(count > 1 && t("moderation.reports", { count }), timeAgo(t, createdAt));
  }

  return (
    <WarningBox>
      <Text variant="label" color="warning">
        {t("moderation.reports", { count: reports.length })}
      </Text>
      {uniqBy(reports, "reason").map((report) => (
        <Wrap key={report.id} style={styles.line}>
          <Caption color="text" style={styles.reason}>
            {withPhonesInOrder(cleanLine(report.reason))}
          </Caption>
          <Caption color="warning">{countAndAge(report)}</Caption>
        </Wrap>
      ))}
    </WarningBox>
  );
}

const styles = StyleSheet.create({
  line: { justifyContent: "space-between" },
  reason: { maxWidth: "100%" },
});
