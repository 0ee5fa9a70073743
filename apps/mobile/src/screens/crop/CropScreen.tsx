import { captionField, WHOLE_PHOTO } from "@mashta/domain";
import { useMutation } from "@tanstack/react-query";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Chip } from "../../components/controls/Chip";
import { IconButton } from "../../components/controls/IconButton";
import { Row, Wrap } from "../../components/layout/containers";
import { Screen } from "../../components/layout/Screen";
import { SubmitButton } from "../../components/forms/SubmitButton";
import { Caption, Text } from "../../components/controls/Text";
import { TextField } from "../../components/forms/TextField";
import { useLanguage } from "../../hooks/useLanguage";
import type { ScreenProps } from "../../navigation/routes";
import { useLeaveGuard } from "../../navigation/useLeaveGuard";
import { CropArea } from "./CropArea";
import { useFramedPhotos, type FramedPhoto } from "./useFramedPhotos";

const hasLongCaption = (photo: FramedPhoto) => !captionField.safeParse(photo.caption).success;

/** Shows photos just picked, one at a time, to crop and caption before they are added. */
export function CropScreen({ route }: ScreenProps<"Crop">) {
  const { t } = useTranslation();
  const { photos, edit, remove, queueAll } = useFramedPhotos(route.params);
  // A second tap can come before the button renders as busy, or while the screen slides away.
  const isSubmitted = useRef(false);
  const queueing = useMutation({
    mutationFn: queueAll,
    onError: () => (isSubmitted.current = false),
  });
  const [index, setIndex] = useState(0);

  const leave = useLeaveGuard({ hasChanges: true, isSaving: queueing.isPending });

  function add() {
    if (photos.some(hasLongCaption)) return setIndex(photos.findIndex(hasLongCaption));
    if (isSubmitted.current) return;
    isSubmitted.current = true;
    queueing.mutate(undefined, { onSuccess: leave });
  }

  function removePhoto(id: string) {
    remove(id);
    setIndex(Math.min(index, photos.length - 2));
  }

  const photo = photos[index];
  if (!photo) return null;

  const footer = (
    <>
      <Caption isCentred>{t("photos.cropHint")}</Caption>
      {photos.length > 1 && (
        <Wrap style={styles.batch}>
          <Stepper index={index} total={photos.length} onChange={setIndex} />
          <Chip
            icon="trash-outline"
            label={t("photos.remove")}
            spokenLabel={t("photos.removeThis")}
            onPress={() => removePhoto(photo.id)}
          />
        </Wrap>
      )}
      {route.params.campId === null && (
        <TextField
          label={t("album.caption")}
          value={photo.caption}
          onChangeText={(caption) => edit(photo.id, () => ({ caption }))}
          problem={hasLongCaption(photo) ? "captionTooLong" : undefined}
        />
      )}
      <SubmitButton
        label={t("photos.add", { count: photos.length })}
        attempt={queueing}
        onPress={add}
      />
    </>
  );
  return (
    <Screen
      title={t("photos.crop")}
      action={
        <Chip
          icon="expand-outline"
          label={t("photos.resetCrop")}
          onPress={() => edit(photo.id, () => ({ frame: WHOLE_PHOTO }))}
        />
      }
      footer={footer}
    >
      <CropArea
        photo={photo}
        onChange={(change) => edit(photo.id, ({ frame }) => ({ frame: change(frame) }))}
      />
    </Screen>
  );
}

type StepperProps = { index: number; total: number; onChange: (index: number) => void };

function Stepper({ index, total, onChange }: StepperProps) {
  const { t } = useTranslation();
  const { isRtl } = useLanguage();
  return (
    <Row gap={0}>
      <IconButton
        icon={isRtl ? "chevron-forward" : "chevron-back"}
        label={t("photos.previous")}
        onPress={() => onChange((index + total - 1) % total)}
      />
      <Text variant="label">{t("photos.numbered", { number: index + 1, total })}</Text>
      <IconButton
        icon={isRtl ? "chevron-back" : "chevron-forward"}
        label={t("photos.next")}
        onPress={() => onChange((index + 1) % total)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  batch: { justifyContent: "space-between" },
});
