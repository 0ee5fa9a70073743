import { problemOf } from "@mashta/domain";
import type { UseQueryResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { lastReadFailed } from "../../cache/queryClient";
import { EmptyState } from "./EmptyState";
import { Skeleton, type SkeletonShape } from "./Skeleton";

/** What plain and paged queries have in common. */
export type QueryStatus = Pick<
  UseQueryResult,
  "error" | "errorUpdatedAt" | "dataUpdatedAt" | "isFetching"
> & {
  refetch: () => Promise<unknown>;
};

/** Stands in for a query that has no data: a skeleton at first, then why it failed. */
export function NotLoaded({ query, skeleton }: { query: QueryStatus; skeleton: SkeletonShape }) {
  const { t } = useTranslation();
  if (!lastReadFailed(query)) return <Skeleton {...skeleton} />;

  const retry = { label: t("common.retry"), onPress: query.refetch, isBusy: query.isFetching };
  // The error is cleared while the next try is under way.
  const problem = query.error ? problemOf(query.error) : "offline";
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
