import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Chip } from "../../components/controls/Chip";
import { MenuRow } from "../../components/controls/Menu";
import { Text } from "../../components/controls/Text";
import { FailureNotice } from "../../components/feedback/FailureNotice";
import { Column, Wrap } from "../../components/layout/containers";
import { TileSheet } from "../../components/photos/TileSheet";
import { SheetBody } from "../../components/sheets/SheetBody";
import { useCampPhotos } from "../../hooks/useCampPhotos";
import { useSheetAction } from "../../hooks/useSheetAction";
import { spacing } from "../../theme";
import { canBeCover, coverOf, isNotLoaded } from "../../uploads/photoTiles";

/** A photo's menu, with every position that it can move to. */
export function CampPhotoSheet({ campId, photoId }: { campId: string; photoId: string }) {
  const { t } = useTranslation();
  const { tiles, move } = useCampPhotos(campId);
  // A tile that was tapped before it loaded had its storage key as its id.
  const tile = tiles.find(({ id, storageKey }) => id === photoId || storageKey === photoId);
  const moving = useSheetAction({ action: (index: number) => tile && move(tile.id, index) });
  const [targetIndex, setTargetIndex] = useState<number | null>(null);

  if (!tile) return <SheetBody title={t("photos.title")} hint={t("problems.photoGone")} />;

  const currentIndex = tiles.indexOf(tile);
  const title = t("photos.numbered", { number: currentIndex + 1, total: tiles.length });
  if (isNotLoaded(tile)) return <SheetBody title={title} hint={t("photos.stateHints.notLoaded")} />;

  const canMove = tiles.length > 1 && !tiles.some(isNotLoaded);
  const canBecomeCover = canMove && currentIndex > 0 && canBeCover(tile) && tile !== coverOf(tiles);
  const isMovingTo = (index: number) => moving.isPending && index === targetIndex;

  function moveTo(index: number) {
    if (moving.isPending) return;
    setTargetIndex(index);
    moving.run(index);
  }

  return (
    <TileSheet
      campId={campId}
      tile={tile}
      title={title}
      rows={
        canBecomeCover && (
          <MenuRow
            icon="star-outline"
            label={t("photos.makeCover")}
            isBusy={isMovingTo(0)}
            onPress={() => moveTo(0)}
          />
        )
      }
      footer={moving.error && <FailureNotice error={moving.error} onRetry={moving.retry} />}
    >
      {canMove && (
        <Column gap={spacing.xs}>
          <Text variant="label">{t("photos.moveTo")}</Text>
          <Wrap>
            {tiles.map(({ id }, index) => (
              <Chip
                key={id}
                label={String(index + 1)}
                spokenLabel={t("photos.moveToNumber", { number: index + 1 })}
                look={index === currentIndex ? "filled" : "plain"}
                isBusy={isMovingTo(index)}
                onPress={() => moveTo(index)}
              />
            ))}
          </Wrap>
        </Column>
      )}
    </TileSheet>
  );
}
