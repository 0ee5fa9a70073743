import { useTranslation } from "react-i18next";
import { EmptyState } from "../../components/feedback/EmptyState";
import type { QueryStatus } from "../../components/feedback/NotLoaded";
import { useWiderSearch } from "./useWiderSearch";

export function NoCampsYet({ directory }: { directory: QueryStatus }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="bonfire-outline"
      title={t("list.empty")}
      hint={t("list.emptyHint")}
      action={{
        label: t("list.refresh"),
        onPress: directory.refetch,
        isBusy: directory.isFetching,
      }}
    />
  );
}

export function NoCampsMatch() {
  const { t } = useTranslation();
  const { hint, action } = useWiderSearch(t("list.clear"));
  return <EmptyState icon="search-outline" title={t("list.noMatch")} hint={hint} action={action} />;
}
