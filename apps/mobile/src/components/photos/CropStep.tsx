import { captionField, WHOLE_PHOTO } from "@mashta/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { AddingPhotos, FramedPhoto } from "../../hooks/useAddPhotos";
import { useLanguage } from "../../hooks/useLanguage";
import { Chip } from "../Chip";
import { IconButton } from "../IconButton";
import { Row } from "../layout";
import { Overlay } from "../Overlay";
import { BottomBar, TitleBar } from "../Screen";
import { SubmitButton } from "../SubmitButton";
import { Caption, Text } from "../Text";
import { TextField } from "../TextField";
import { CropArea } from "./CropArea";

const hasLongCaption = (photo: FramedPhoto) => !captionField.safeParse(photo.caption).success;

/** Shows photos just picked, one at a time, to crop and caption before they are added. */
export function CropStep({ adding, hasCaptions }: { adding: AddingPhotos; hasCaptions: boolean }) {
  const { t } = useTranslation();
  const { photos, edit, queueing, cancel } = adding;
  const [index, setIndex] = useState(0);
  const photo = photos[index] ?? photos[0];
  if (!photo) return null;

  function add() {
    if (photos.some(hasLongCaption)) setIndex(photos.findIndex(hasLongCaption));
    else queueing.mutate();
  }

  return (
    <Overlay color="card" onClose={cancel}>
      <TitleBar
        title={t("photos.crop")}
        leading={<IconButton icon="close" label={t("common.cancel")} onPress={cancel} />}
        action={
          <Chip
            icon="expand-outline"
            label={t("photos.resetCrop")}
            onPress={() => edit(photo.id, () => ({ frame: WHOLE_PHOTO }))}
          />
        }
      />
      <CropArea
        photo={photo}
        onChange={(change) => edit(photo.id, ({ frame }) => ({ frame: change(frame) }))}
      />
      <BottomBar>
        <Caption isCentred>{t("photos.cropHint")}</Caption>
        {photos.length > 1 && (
          <Stepper index={photos.indexOf(photo)} total={photos.length} onChange={setIndex} />
        )}
        {hasCaptions && (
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
      </BottomBar>
    </Overlay>
  );
}

type StepperProps = { index: number; total: number; onChange: (index: number) => void };

function Stepper({ index, total, onChange }: StepperProps) {
  const { t } = useTranslation();
  const { isRtl } = useLanguage();
  return (
    <Row style={styles.stepper}>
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
  stepper: { justifyContent: "space-between" },
});
