import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { PhotoTile } from "../../uploads/photoTiles";
import { useUploader } from "../../context/appContexts";
import { useSheet } from "../../context/SheetContext";
import { ConfirmSheet } from "../sheets/ConfirmSheet";
import { Menu, MenuRow } from "../controls/Menu";
import { SheetBody } from "../sheets/SheetBody";

type TileSheetProps = PropsWithChildren<{
  /** Null for the general album. */
  campId: string | null;
  tile: PhotoTile;
  title: string;
  /** Menu rows to offer besides Retry and Delete. */
  rows?: ReactNode;
  footer?: ReactNode;
}>;

/** What can be done with one photo. */
export function TileSheet({ campId, tile, title, rows, footer, children }: TileSheetProps) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const uploader = useUploader();

  function explainState() {
    if (tile.state === "uploaded") return undefined;
    if (tile.state === "failed") return t(`problems.${tile.problem ?? "unexpected"}`);
    return t(`photos.stateHints.${tile.state}`);
  }

  function retry() {
    uploader.retry(tile.id);
    sheet.close();
  }

  const confirmDeleting = () =>
    sheet.open(
      <ConfirmSheet
        isDestructive
        title={t("photos.deleteQuestion")}
        hint={t("photos.deleteHint")}
        confirmLabel={t("common.delete")}
        action={() => uploader.delete(campId, tile)}
        doneMessage={t("photos.deleted")}
      />,
    );

  return (
    <SheetBody title={title} hint={explainState()} footer={footer}>
      {children}
      <Menu>
        {tile.state === "failed" && tile.problem !== "photoFileMissing" && (
          <MenuRow icon="refresh" label={t("common.retry")} onPress={retry} />
        )}
        {rows}
        <MenuRow
          isDestructive
          icon="trash-outline"
          label={t("photos.delete")}
          onPress={confirmDeleting}
        />
      </Menu>
    </SheetBody>
  );
}
