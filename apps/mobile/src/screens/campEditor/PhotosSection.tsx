import { LIMITS } from "@mashta/domain";
import { leftToRight } from "@mashta/texts";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Caption, Heading } from "../../components/controls/Text";
import { FailureNotice } from "../../components/feedback/FailureNotice";
import { Column, Fill, Panel, Row } from "../../components/layout/containers";
import { AddPhotos } from "../../components/photos/AddPhotos";
import { TileGrid } from "../../components/photos/TileGrid";
import { useSheet } from "../../context/SheetContext";
import { useCampPhotos } from "../../hooks/useCampPhotos";
import { coverOf } from "../../uploads/photoTiles";
import { CampPhotoSheet } from "./CampPhotoSheet";

export const PhotosSection = memo(function PhotosSection({ campId }: { campId: string }) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const { camp, query, tiles } = useCampPhotos(campId);

  return (
    <Panel>
      <Row>
        <Fill>
          <Heading>{t("photos.title")}</Heading>
        </Fill>
        <Caption>{leftToRight(`${tiles.length} / ${LIMITS.photosPerCamp}`)}</Caption>
      </Row>
      <Column gap={0}>
        <Caption>{t(tiles.length > 0 ? "photos.hint" : "photos.firstHint")}</Caption>
        {camp && <Caption color="text">{t("photos.applyAtOnce")}</Caption>}
      </Column>
      {!query.data && <FailureNotice error={query.error} onRetry={query.refetch} />}
      <TileGrid
        tiles={tiles}
        coverId={coverOf(tiles)?.id}
        isPrivate={camp?.status !== "published"}
        onPress={(tile) => sheet.open(<CampPhotoSheet campId={campId} photoId={tile.id} />)}
      />
      <AddPhotos campId={campId} awaitsCamp={!camp} room={LIMITS.photosPerCamp - tiles.length} />
    </Panel>
  );
});
