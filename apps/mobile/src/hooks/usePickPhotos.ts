import { Problem } from "@mashta/domain";
import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { useServices } from "../context/appContexts";
import {
  checkFiles,
  filesPickedBeforeRestart,
  pickFiles,
  type PhotoOrigin,
  type PickedFile,
  type PickedPhoto,
} from "../device/pickPhotos";

/** Gets up to `room` photos from the camera or the library, and says why any others were left. */
export function usePickPhotos(room: number, onPicked: (photos: PickedPhoto[]) => void) {
  const { photoFolder } = useServices();

  const picking = useMutation({
    async mutationFn(getFiles: () => Promise<PickedFile[]>) {
      const files = await getFiles();
      const { photos, problems } = await checkFiles(photoFolder, files, room);
      if (photos.length > 0) onPicked(photos);
      const isOverflowing = files.length > room && photos.length === room;
      return { problems, overflow: isOverflowing && { picked: files.length, taken: room } };
    },
  });

  const takeFiles = picking.mutate;
  useEffect(() => takeFiles(filesPickedBeforeRestart), [takeFiles]);

  async function pickWithinRoom(origin: PhotoOrigin) {
    if (room <= 0) throw new Problem("tooManyPhotos");
    return pickFiles(origin);
  }

  return { picking, pickFrom: (origin: PhotoOrigin) => takeFiles(() => pickWithinRoom(origin)) };
}
