import type { AlbumPhoto } from "@mashta/domain";
import { useTranslation } from "react-i18next";
import { Chip } from "../../components/controls/Chip";
import { EmptyState } from "../../components/feedback/EmptyState";
import { FullScreenPhotos } from "../../components/photos/FullScreenPhotos";
import { usePhotoViewer } from "../../components/photos/usePhotoViewer";
import { QueryList } from "../../components/lists/QueryList";
import { Screen } from "../../components/layout/Screen";
import { useIsSupervisor } from "../../hooks/useAccount";
import { useAlbum } from "../../hooks/useAlbum";
import type { ScreenProps } from "../../navigation/routes";
import { ALBUM_TILE_HEIGHT, AlbumTile } from "./AlbumTile";

export function AlbumScreen({ navigation }: ScreenProps<"Album">) {
  const { t } = useTranslation();
  const album = useAlbum();
  const isSupervisor = useIsSupervisor();
  const { isOpen, open, listProps, viewerProps } = usePhotoViewer<AlbumPhoto>();

  return (
    <Screen
      title={t("album.title")}
      action={
        isSupervisor && (
          <Chip
            look="tinted"
            icon="create-outline"
            label={t("album.admin")}
            onPress={() => navigation.navigate("AlbumAdmin")}
          />
        )
      }
    >
      <QueryList
        {...listProps}
        query={album}
        items={album.data}
        columns={2}
        itemHeight={ALBUM_TILE_HEIGHT}
        empty={
          <EmptyState
            icon="images-outline"
            title={t("album.empty")}
            hint={t("album.emptyHint")}
            action={{ label: t("saved.browse"), onPress: () => navigation.popToTop() }}
          />
        }
        renderItem={(photo, index) => <AlbumTile photo={photo} onPress={() => open(index)} />}
      />
      {isOpen && album.data && (
        <FullScreenPhotos {...viewerProps} photos={album.data} paging={album} />
      )}
    </Screen>
  );
}
