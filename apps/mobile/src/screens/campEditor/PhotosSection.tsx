import { LIMITS, type Camp } from "@mashta/domain";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { FailureNotice } from "../../components/feedback/FailureNotice";
import { Fill, Panel, Row } from "../../components/layout/containers";
import { AddPhotos } from "../../components/photos/AddPhotos";
import { TileGrid } from "../../components/photos/TileGrid";
import { Skeleton } from "../../components/feedback/Skeleton";
import { Caption, Heading } from "../../components/controls/Text";
import { useSheet } from "../../context/SheetContext";
import { useCampPhotos } from "../../hooks/useCampPhotos";
import { leftToRight } from "@mashta/texts";
import { CampPhotoSheet } from "./CampPhotoSheet";

type PhotosSectionProps = { campId: string; camp?: Camp; isNew?: boolean; isPrivate?: boolean };

export const PhotosSection = memo(function PhotosSection({
  campId,
  camp,
  isNew = !camp,
  isPrivate = camp?.status !== "published",
}: PhotosSectionProps) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const { stored, tiles } = useCampPhotos(campId, { isNew });

  return (
    <Panel>
      <Row>
        <Fill>
          <Heading>{t("photos.title")}</Heading>
        </Fill>
        <Caption>{leftToRight(`${tiles.length} / ${LIMITS.photosPerCamp}`)}</Caption>
      </Row>
      <Caption>{t("photos.hint")}</Caption>
      {stored.isLoading && <Skeleton rows={1} columns={3} height={100} />}
      {!stored.data && <FailureNotice error={stored.error} onRetry={stored.refetch} />}
      <TileGrid
        hasCover
        tiles={tiles}
        isPrivate={isPrivate}
        onPress={(tile, title) =>
          sheet.open(<CampPhotoSheet campId={campId} isNew={isNew} tile={tile} title={title} />)
        }
      />
      <AddPhotos campId={campId} isHeld={isNew} room={LIMITS.photosPerCamp - tiles.length} />
    </Panel>
  );
});
