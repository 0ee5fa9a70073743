import { captionField, LIMITS, type AlbumPhoto } from "@mashta/domain";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../components/feedback/EmptyState";
import { Panel } from "../../components/layout/containers";
import { MenuRow } from "../../components/controls/Menu";
import { AddPhotos } from "../../components/photos/AddPhotos";
import { TileGrid } from "../../components/photos/TileGrid";
import { TileSheet } from "../../components/photos/TileSheet";
import { QueryList } from "../../components/lists/QueryList";
import { Screen } from "../../components/layout/Screen";
import { TextSheet } from "../../components/sheets/TextSheet";
import { useSheet } from "../../context/SheetContext";
import { useAlbum, useChangeCaption } from "../../hooks/useAlbum";
import { useUid } from "../../hooks/useSession";
import { useQueuedTiles } from "../../hooks/useUploads";
import { ALBUM_TILE_HEIGHT, AlbumTile } from "./AlbumTile";

/** The album has no limit, but takes no more photos at a time than a camp does. */
const GENERAL_ALBUM = { campId: null, awaitsCamp: false, room: LIMITS.photosPerCamp };

export function AlbumAdminScreen() {
  const { t } = useTranslation();
  const sheet = useSheet();
  const album = useAlbum();
  const queued = useQueuedTiles(null);

  const header = (
    <Panel>
      <AddPhotos {...GENERAL_ALBUM} />
      <TileGrid
        tiles={queued}
        onPress={(tile) =>
          sheet.open(<TileSheet campId={null} tile={tile} title={t("album.photo")} />)
        }
      />
    </Panel>
  );
  return (
    <Screen title={t("album.admin")}>
      <QueryList
        query={album}
        items={album.data}
        columns={2}
        itemHeight={ALBUM_TILE_HEIGHT}
        header={header}
        empty={
          <EmptyState
            icon="images-outline"
            title={t("album.empty")}
            hint={t("album.adminEmptyHint")}
          />
        }
        renderItem={(photo) => (
          <AlbumTile photo={photo} onPress={() => sheet.open(<AlbumPhotoSheet photo={photo} />)} />
        )}
      />
    </Screen>
  );
}

function AlbumPhotoSheet({ photo }: { photo: AlbumPhoto }) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const changeCaption = useChangeCaption();
  const isOwn = useUid() === photo.addedBy;

  const editCaption = () =>
    sheet.open(
      <TextSheet
        title={t("album.editCaption")}
        label={t("album.caption")}
        rule={captionField}
        initialText={photo.caption}
        confirmLabel={t("common.save")}
        action={(caption) => changeCaption(photo, caption)}
        doneMessage={t("album.captionSaved")}
      />,
    );

  return (
    <TileSheet
      campId={null}
      tile={{ ...photo, state: "uploaded", problem: null }}
      title={t("album.photo")}
      rows={
        isOwn && (
          <MenuRow icon="create-outline" label={t("album.editCaption")} onPress={editCaption} />
        )
      }
    />
  );
}
