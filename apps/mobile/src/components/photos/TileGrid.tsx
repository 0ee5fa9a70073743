import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { isUploaded, type PhotoTile } from "../../uploads/photoTiles";
import { queuedFileName } from "../../stores/uploadQueue";
import { useServices } from "../../context/appContexts";
import { joinFacts } from "@mashta/texts";
import { colors, corners, spacing } from "../../theme";
import { Icon } from "../controls/Icon";
import { SmallPhoto } from "./StoredPhoto";
import { Tag } from "../controls/Tag";
import { Touchable } from "../controls/Touchable";
import { useRoom } from "../layout/useRoom";

const STATE_TONES = {
  awaitingCamp: "overPhoto",
  waiting: "warning",
  uploading: "overPhoto",
  failed: "error",
  unfinished: "warning",
  uploaded: null,
  notLoaded: null,
} as const;

type TileGridProps = {
  tiles: PhotoTile[];
  coverId?: string;
  isPrivate?: boolean;
  onPress: (tile: PhotoTile) => void;
};

/** Photos that are being managed, each with the state of its upload. */
export function TileGrid({ tiles, coverId, isPrivate, onPress }: TileGridProps) {
  const { t } = useTranslation();
  const width = useRoom().isCramped ? "50%" : "33.33%";
  if (tiles.length === 0) return null;

  return (
    <View style={styles.grid}>
      {tiles.map((tile, index) => {
        const title = t("photos.numbered", { number: index + 1, total: tiles.length });
        const state = t(`photos.states.${tile.state}`);
        const tone = STATE_TONES[tile.state];
        return (
          <View key={isUploaded(tile) ? tile.storageKey : tile.id} style={[styles.cell, { width }]}>
            <Touchable
              aria-label={joinFacts(title, state)}
              onPress={() => onPress(tile)}
              style={styles.tile}
            >
              <TilePicture tile={tile} isPrivate={isPrivate} />
              {tile.id === coverId ? (
                <Tag tone="primary" label={t("photos.cover")} style={styles.position} />
              ) : (
                <Tag tone="overPhoto" label={String(index + 1)} style={styles.position} />
              )}
              {tone && <Tag tone={tone} label={state} style={styles.state} />}
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

function TilePicture({ tile, isPrivate }: { tile: PhotoTile; isPrivate?: boolean }) {
  const { photoFolder } = useServices();
  if (tile.state === "unfinished" || tile.problem === "photoFileMissing") {
    return <Icon name="image-outline" size={28} color="secondary" />;
  }
  if (isUploaded(tile) && tile.storageKey) {
    return <SmallPhoto storageKey={tile.storageKey} isPrivate={isPrivate} />;
  }
  const uri = photoFolder.uriOf(queuedFileName(tile.id));
  return (
    <Image
      source={{ uri }}
      cachePolicy="memory"
      style={[StyleSheet.absoluteFill, styles.queuedPhoto]}
    />
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.xs },
  cell: { padding: spacing.xs },
  tile: {
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: corners.input,
    backgroundColor: colors.border,
  },
  // The server puts white behind a transparent photo too.
  queuedPhoto: { backgroundColor: colors.card },
  position: { position: "absolute", top: spacing.xs, start: spacing.xs },
  state: {
    position: "absolute",
    bottom: spacing.xs,
    start: spacing.xs,
    end: spacing.xs,
    paddingHorizontal: 0,
  },
});
