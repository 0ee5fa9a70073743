import type { AlbumPhoto } from "@mashta/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { CampCover } from "../../components/camps/CampCover";
import { Caption } from "../../components/controls/Text";
import { Touchable } from "../../components/controls/Touchable";
import { cardSurface, spacing } from "../../theme";

export const ALBUM_TILE_HEIGHT = 200;

export function AlbumTile({ photo, onPress }: { photo: AlbumPhoto; onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={photo.caption || t("album.noCaption")}
      onPress={onPress}
      style={styles.tile}
    >
      <CampCover coverKey={photo.storageKey} style={styles.photo} />
      {photo.caption ? (
        <Caption color="text" numberOfLines={2} style={styles.caption}>
          {photo.caption}
        </Caption>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { ...cardSurface, flexGrow: 1, overflow: "hidden" },
  photo: { aspectRatio: 1.15 },
  caption: { marginHorizontal: 10, marginVertical: spacing.sm },
});
