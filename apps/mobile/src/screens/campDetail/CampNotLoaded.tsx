import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { Notice } from "../../components/feedback/Notice";
import { NotLoaded } from "../../components/feedback/NotLoaded";
import { Skeleton } from "../../components/feedback/Skeleton";
import { Screen, usePagePadding } from "../../components/layout/Screen";
import type { ReadStatus } from "../../hooks/useReadStatus";

/** The screen for a camp that the phone has no card of, such as one opened from a link. */
export function CampNotLoaded({ query }: { query: ReadStatus }) {
  const { t } = useTranslation();
  const padding = usePagePadding();
  return (
    <Screen title={t("common.appName")}>
      <ScrollView contentContainerStyle={padding}>
        <NotLoaded query={query} skeleton={{ rows: 2, height: 200 }} />
      </ScrollView>
    </Screen>
  );
}

/** Takes the place of the parts of a camp's page that its card lacks. */
export function DetailsNotLoaded({ query }: { query: ReadStatus }) {
  const { t } = useTranslation();
  if (query.isFetching) return <Skeleton rows={1} height={120} />;

  const retry = { label: t("common.retry"), onPress: query.refetch };
  return <Notice tone="warning" message={t("camp.detailsMissing")} action={retry} />;
}
