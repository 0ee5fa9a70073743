import { useTranslation } from "react-i18next";
import type { PhotoTile } from "../../uploads/photoTiles";
import { FailureNotice } from "../../components/feedback/FailureNotice";
import { MenuRow } from "../../components/controls/Menu";
import { TileSheet } from "../../components/photos/TileSheet";
import { useCampPhotos } from "../../hooks/useCampPhotos";
import { useSheetAction } from "../../hooks/useSheetAction";

type CampPhotoSheetProps = { campId: string; isNew: boolean; tile: PhotoTile; title: string };

/** A photo's menu, with the moves that its place in the album allows. */
export function CampPhotoSheet({ campId, isNew, tile, title }: CampPhotoSheetProps) {
  const { t } = useTranslation();
  const { tiles, reorder } = useCampPhotos(campId, { isNew });
  const place = tiles.findIndex(({ id }) => id === tile.id);
  const others = tiles.map(({ id }) => id).filter((id) => id !== tile.id);

  const moving = useSheetAction({
    action: (to: number) => reorder([...others.slice(0, to), tile.id, ...others.slice(to)]),
  });

  const moves = [
    { name: "makeCover", icon: "star-outline", to: 0, isOffered: place > 0 },
    { name: "moveEarlier", icon: "arrow-up", to: place - 1, isOffered: place > 1 },
    { name: "moveLater", icon: "arrow-down", to: place + 1, isOffered: place < others.length },
  ] as const;
  const rows = moves
    .filter((move) => move.isOffered)
    .map(({ name, icon, to }) => (
      <MenuRow
        key={name}
        icon={icon}
        label={t(`photos.${name}`)}
        isBusy={moving.isPending}
        onPress={() => moving.run(to)}
      />
    ));

  return (
    <TileSheet
      campId={campId}
      tile={tile}
      title={title}
      rows={rows}
      footer={moving.error && <FailureNotice error={moving.error} onRetry={moving.retry} />}
    />
  );
}
