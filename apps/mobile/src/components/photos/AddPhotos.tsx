import { useTranslation } from "react-i18next";
import { useAddPhotos, type PhotoDestination } from "../../hooks/useAddPhotos";
import { Button } from "../Button";
import { FailureNotice } from "../FailureNotice";
import { Column, Row } from "../layout";
import { Notice } from "../Notice";
import { CropStep } from "./CropStep";

/** The Camera and Library buttons, with all that follows from them. */
export function AddPhotos({ destination }: { destination: PhotoDestination }) {
  const { t } = useTranslation();
  const adding = useAddPhotos(destination);
  const { picking, pickFrom } = adding;
  const button = { look: "outlined", grows: true, isBusy: picking.isPending } as const;

  return (
    <Column>
      <Row>
        <Button
          {...button}
          icon="camera-outline"
          label={t("photos.camera")}
          onPress={() => pickFrom("camera")}
        />
        <Button
          {...button}
          icon="images-outline"
          label={t("photos.library")}
          onPress={() => pickFrom("library")}
        />
      </Row>
      {picking.isError && (
        <FailureNotice error={picking.error} onRetry={() => picking.mutate(picking.variables)} />
      )}
      {picking.data?.overflow && (
        <Notice tone="warning" message={t("photos.someTaken", picking.data.overflow)} />
      )}
      {picking.data?.problems.map((problem) => (
        <Notice key={problem} tone="error" message={t(`problems.${problem}`)} />
      ))}
      {adding.photos.length > 0 && (
        <CropStep adding={adding} hasCaptions={destination.campId === null} />
      )}
    </Column>
  );
}
