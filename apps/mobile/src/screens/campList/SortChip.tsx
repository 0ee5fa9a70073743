import { SORT_ORDERS, type SortOrder, type Spot } from "@mashta/domain";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { FailureNotice } from "../../components/feedback/FailureNotice";
import { Menu, OptionRow } from "../../components/controls/Menu";
import { SheetBody } from "../../components/sheets/SheetBody";
import { useFinder } from "../../context/FinderContext";
import { useSheet } from "../../context/SheetContext";
import { locateMe } from "../../device/location";
import { SheetChip } from "./SheetChip";

export function SortChip() {
  const { t } = useTranslation();
  const { sort } = useFinder();
  return (
    <SheetChip
      icon="swap-vertical-outline"
      subject={t("sort.title")}
      choice={t(`sort.${sort}`)}
      sheet={<SortSheet />}
    />
  );
}

function SortSheet() {
  const { t } = useTranslation();
  const sheet = useSheet();
  const finder = useFinder();
  const locating = useMutation({ mutationFn: locateMe });

  function sortBy(sort: SortOrder, origin: Spot | null) {
    finder.change({ sort, origin });
    sheet.close();
  }

  const sortByNearest = () =>
    locating.mutate(undefined, { onSuccess: (origin) => sortBy("nearest", origin) });

  return (
    <SheetBody
      title={t("sort.title")}
      footer={locating.error && <FailureNotice error={locating.error} onRetry={sortByNearest} />}
    >
      <Menu>
        {SORT_ORDERS.map((sort) => (
          <OptionRow
            key={sort}
            label={t(`sort.${sort}`)}
            isChosen={sort === finder.sort}
            isBusy={sort === "nearest" && locating.isPending}
            onPress={sort === "nearest" ? sortByNearest : () => sortBy(sort, finder.origin)}
          />
        ))}
      </Menu>
    </SheetBody>
  );
}
