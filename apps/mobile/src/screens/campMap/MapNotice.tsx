import { useTranslation } from "react-i18next";
import { Notice } from "../../components/feedback/Notice";
import { useDirectory } from "../../hooks/useDirectory";
import { StillLoading } from "../campList/StillLoading";
import { useWiderSearch } from "../campList/useWiderSearch";

/** Says why the map has no pins, or may be missing some. */
export function MapNotice({ hasPins }: { hasPins: boolean }) {
  const { t } = useTranslation();
  const directory = useDirectory();
  if (!directory.data || directory.data.isPartial) return <StillLoading directory={directory} />;
  if (directory.data.cards.length === 0) return <Notice tone="warning" message={t("list.empty")} />;
  return hasPins ? null : <NoMatchNotice />;
}

function NoMatchNotice() {
  const { t } = useTranslation();
  const { action } = useWiderSearch(t("filters.clear"));
  return <Notice tone="warning" message={t("list.noMatch")} action={action} />;
}
