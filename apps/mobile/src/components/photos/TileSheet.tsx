import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { PhotoTile } from "../../uploads/photoTiles";
import { usePhoneCache, useUploader } from "../../context/appContexts";
import { useSheet } from "../../context/SheetContext";
import { ConfirmSheet } from "../sheets/ConfirmSheet";
import { Menu, MenuRow } from "../controls/Menu";
import { SheetBody } from "../sheets/SheetBody";

type TileSheetProps = {
  /** Null for the general album. */
  campId: string | null;
  tile: PhotoTile;
  title: string;
  /** Menu rows to offer besides Retry and Delete. */
  rows?: ReactNode;
  footer?: ReactNode;
};

/** What can be done with one photo. */
export function TileSheet({ campId, tile, title, rows, footer }: TileSheetProps) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const uploader = useUploader();
  const { uploadQueue } = usePhoneCache();

  function explainState() {
    if (tile.state === "uploaded") return undefined;
    if (tile.state === "failed") return t(`problems.${tile.problem ?? "unexpected"}`);
    return t(`photos.stateHints.${tile.state}`);
  }

  function retry() {
    uploadQueue.retry(tile.id);
    sheet.close();
  }

  const confirmDeleting = () =>
    sheet.open(
      <ConfirmSheet
        isDestructive
        title={t("photos.deleteQuestion")}
        hint={t("photos.deleteHint")}
        confirmLabel={t("common.delete")}
        action={() => uploader.delete(campId, tile.id)}
        doneMessage={t("photos.deleted")}
      />,
    );

  return (
    <SheetBody title={title} hint={explainState()} footer={footer}>
      <Menu>
        {tile.state === "failed" && (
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
