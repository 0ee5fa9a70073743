import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { usePickPhotos } from "../../hooks/usePickPhotos";
import type { PhotoDestination } from "../../navigation/routes";
import { Button } from "../controls/Button";
import { FailureNotice } from "../feedback/FailureNotice";
import { Column, Row } from "../layout/containers";
import { Notice } from "../feedback/Notice";

/** The Camera and Library buttons. `room` is how many more photos the destination takes. */
export function AddPhotos({ room, ...destination }: PhotoDestination & { room: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const picking = usePickPhotos(room, (picked) =>
    navigation.navigate("Crop", { ...destination, picked }),
  );
  const button = { look: "outlined", grows: true, isBusy: picking.isPending } as const;
  const overflowText = destination.campId === null ? "album.someTaken" : "photos.someTaken";

  return (
    <Column>
      <Row>
        <Button
          {...button}
          icon="camera-outline"
          label={t("photos.camera")}
          onPress={() => picking.mutate("camera")}
        />
        <Button
          {...button}
          icon="images-outline"
          label={t("photos.library")}
          onPress={() => picking.mutate("library")}
        />
      </Row>
      {picking.isError && (
        <FailureNotice error={picking.error} onRetry={() => picking.mutate(picking.variables)} />
      )}
      {picking.data?.overflow && (
        <Notice tone="warning" message={t(overflowText, picking.data.overflow)} />
      )}
      {picking.data?.problems.map((problem) => (
        <Notice key={problem} tone="error" message={t(`problems.${problem}`)} />
      ))}
    </Column>
  );
}
