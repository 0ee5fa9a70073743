import { StatusBar } from "expo-status-bar";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { corners, sizes, spacing } from "../../theme";
import { CampCover } from "../camps/CampCover";
import { IconButton } from "../controls/IconButton";
import { Caption, Heading } from "../controls/Text";
import { Touchable } from "../controls/Touchable";
import { Fill, Row } from "../layout/containers";
import { Overlay } from "../layout/Overlay";
import { TopBar } from "../layout/Screen";
import { ItemList } from "../lists/ItemList";
import { FullScreenPhotos } from "./FullScreenPhotos";
import { usePhotoViewer } from "./usePhotoViewer";

type GridPhoto = { id: string; storageKey: string };

type PhotoGridProps = { photoKeys: string[]; isPrivate: boolean; onClose: () => void };

/** All of a camp's photos, over the whole screen. */
export function PhotoGrid({ photoKeys, isPrivate, onClose }: PhotoGridProps) {
  const { t } = useTranslation();
  const { isOpen, open, listProps, viewerProps } = usePhotoViewer<GridPhoto>();
  const photos = photoKeys.map((storageKey) => ({ id: storageKey, storageKey }));

  return (
    <Overlay color="page" onClose={onClose}>
      <StatusBar style="dark" />
      <TopBar>
        <Row style={styles.titleRow}>
          <IconButton icon="close" label={t("common.close")} onPress={onClose} />
          <Fill>
            <Heading>{t("photos.all")}</Heading>
          </Fill>
          <Caption>{t("photos.count", { count: photos.length })}</Caption>
        </Row>
      </TopBar>
      <ItemList
        {...listProps}
        items={photos}
        columns={2}
        empty={null}
        renderItem={({ storageKey }, index) => (
          <Touchable
            aria-label={t("photos.numbered", { number: index + 1, total: photos.length })}
            onPress={() => open(index)}
          >
            <CampCover coverKey={storageKey} isPrivate={isPrivate} style={styles.photo} />
          </Touchable>
        )}
      />
      {isOpen && <FullScreenPhotos {...viewerProps} photos={photos} isPrivate={isPrivate} />}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  titleRow: { minHeight: sizes.control, paddingStart: spacing.sm, paddingEnd: spacing.gutter },
  photo: { aspectRatio: 4 / 3, borderRadius: corners.input },
});
