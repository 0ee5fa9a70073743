import { Problem, WHOLE_PHOTO, type CropFrame } from "@mashta/domain";
import { useMutation } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useEffect, useState } from "react";
import { usePhoneCache, useServices } from "../context/appContexts";
import {
  checkFiles,
  filesPickedBeforeRestart,
  pickFiles,
  type PhotoOrigin,
  type PickedFile,
  type PickedPhoto,
} from "../device/pickPhotos";
import { preparePhoto } from "../device/preparePhoto";

/** A picked photo with what its owner chose for it before adding it. */
export type FramedPhoto = PickedPhoto & { id: string; frame: CropFrame; caption: string };

export type PhotoDestination = {
  /** Null for the general album. */
  campId: string | null;
  /** True for a camp that has not been saved yet. */
  isHeld: boolean;
  /** How many more photos it takes. */
  room: number;
};

function unframed(photo: PickedPhoto): FramedPhoto {
  return { ...photo, id: randomUUID(), frame: WHOLE_PHOTO, caption: "" };
}

/** From the camera or the library, through checking and cropping, into the upload queue. */
export function useAddPhotos({ campId, isHeld, room }: PhotoDestination) {
  const { photoFolder } = useServices();
  const { uploadQueue } = usePhoneCache();
  const [photos, setPhotos] = useState<FramedPhoto[]>([]);

  const picking = useMutation({
    async mutationFn(getFiles: () => Promise<PickedFile[]>) {
      const files = await getFiles();
      // Some Android pickers ignore the selection limit.
      const checked = await checkFiles(photoFolder, files.slice(0, room));
      setPhotos(checked.photos.map(unframed));
      const overflow = files.length > room && {
        picked: files.length,
        taken: checked.photos.length,
      };
      return { problems: checked.problems, overflow };
    },
  });

  const queueing = useMutation({
    async mutationFn() {
      let queued = 0;
      try {
        for (const { id, caption, frame, ...picked } of photos) {
          const { uri, ...size } = await preparePhoto(picked, frame);
          await uploadQueue.add(
            { ...size, id, campId, caption, state: isHeld ? "held" : "pending" },
            uri,
          );
          queued += 1;
        }
      } finally {
        // After a failure, Retry takes only those that are left.
        setPhotos(photos.slice(queued));
      }
    },
  });

  const takeFiles = picking.mutate;
  useEffect(() => takeFiles(filesPickedBeforeRestart), [takeFiles]);

  async function pickWithinRoom(origin: PhotoOrigin) {
    if (room <= 0) throw new Problem("tooManyPhotos");
    return pickFiles(origin, room);
  }

  return {
    photos,
    picking,
    queueing,
    pickFrom: (origin: PhotoOrigin) => takeFiles(() => pickWithinRoom(origin)),
    edit: (id: string, change: (photo: FramedPhoto) => Partial<FramedPhoto>) =>
      setPhotos((all) =>
        all.map((photo) => (photo.id === id ? { ...photo, ...change(photo) } : photo)),
      ),
    cancel: () => setPhotos([]),
  };
}
export type AddingPhotos = ReturnType<typeof useAddPhotos>;
