import { useTranslation } from "react-i18next";
import { Button } from "../controls/Button";
import { FailureNotice } from "../feedback/FailureNotice";

export type Paging = {
  error: Error | null;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => Promise<unknown>;
};

/** The end of a paged list. */
export function ShowMore({ paging }: { paging: Paging }) {
  const { t } = useTranslation();
  if (!paging.hasNextPage) return null;
  if (paging.isFetchNextPageError && !paging.isFetchingNextPage) {
    return <FailureNotice error={paging.error} onRetry={paging.fetchNextPage} />;
  }
  return (
    <Button
      look="outlined"
      label={t("common.showMore")}
      isBusy={paging.isFetchingNextPage}
      onPress={paging.fetchNextPage}
    />
  );
}
