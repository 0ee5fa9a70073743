import { useTranslation } from "react-i18next";
import { useReadProblem, type ReadStatus } from "../../hooks/useReadStatus";
import { EmptyState } from "./EmptyState";
import { Skeleton, type SkeletonShape } from "./Skeleton";

/** Stands in for a query that has no data: a skeleton at first, then why it failed. */
export function NotLoaded({ query, skeleton }: { query: ReadStatus; skeleton: SkeletonShape }) {
  const { t } = useTranslation();
  const problem = useReadProblem(query);
  if (!problem) return <Skeleton {...skeleton} />;

  const retry = { label: t("common.retry"), onPress: query.refetch, isBusy: query.isFetching };
  return problem === "offline" ? (
    <EmptyState
      icon="cloud-offline-outline"
      tone="warning"
      title={t("offline.title")}
      hint={t("offline.hint")}
      action={retry}
    />
  ) : (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={t(`problems.${problem}`)}
      action={retry}
    />
  );
}
