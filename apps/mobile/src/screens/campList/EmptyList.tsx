import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "../../components/controls/Button";
import { EmptyState } from "../../components/feedback/EmptyState";
import { Column } from "../../components/layout/containers";
import type { ReadStatus } from "../../hooks/useReadStatus";
import { spacing } from "../../theme";
import { ListCampInvitation } from "../auth/ListCampInvitation";
import { useWiderSearch } from "./useWiderSearch";

export function NoCampsYet({ directory }: { directory: ReadStatus }) {
  const { t } = useTranslation();
  return (
    <>
      <EmptyState icon="bonfire-outline" title={t("list.empty")} hint={t("list.emptyHint")} />
      <Column style={styles.actions}>
        <ListCampInvitation />
        <Button
          look="outlined"
          label={t("list.refresh")}
          isBusy={directory.isFetching}
          onPress={directory.refetch}
        />
      </Column>
    </>
  );
}

export function NoCampsMatch() {
  const { t } = useTranslation();
  const { hint, action } = useWiderSearch(t("list.clear"));
  return <EmptyState icon="search-outline" title={t("list.noMatch")} hint={hint} action={action} />;
}

const styles = StyleSheet.create({
  actions: { marginTop: -spacing.lg, paddingHorizontal: spacing.lg },
});
