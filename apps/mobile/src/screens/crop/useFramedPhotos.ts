import { WHOLE_PHOTO, type CropFrame } from "@mashta/domain";
import { randomUUID } from "expo-crypto";
import { useEffect, useState } from "react";
import { usePhoneCache, useServices } from "../../context/appContexts";
import type { PickedPhoto } from "../../device/pickPhotos";
import { preparePhoto } from "../../device/preparePhoto";
import type { Routes } from "../../navigation/routes";

/** A picked photo with what its owner chose for it. */
export type FramedPhoto = PickedPhoto & { id: string; frame: CropFrame; caption: string };

function unframed(photo: PickedPhoto): FramedPhoto {
  return { ...photo, id: randomUUID(), frame: WHOLE_PHOTO, caption: "" };
}

export function useFramedPhotos({ picked, campId, isHeld }: Routes["Crop"]) {
  const { photoFolder } = useServices();
  const { uploadQueue } = usePhoneCache();
  const [photos, setPhotos] = useState(() => picked.map(unframed));

  useEffect(() => {
    return () => picked.forEach(({ uri }) => photoFolder.removeTemporary(uri));
  }, [picked, photoFolder]);

  function edit(id: string, change: (photo: FramedPhoto) => Partial<FramedPhoto>) {
    setPhotos((all) =>
      all.map((photo) => (photo.id === id ? { ...photo, ...change(photo) } : photo)),
    );
  }

  /** Safe to repeat after a failure: a photo keeps its id, and so its one place in the album. */
  async function queueAll() {
    for (const { id, caption, frame, ...photo } of photos) {
      if (uploadQueue.find(id)) continue;
      const { uri, ...size } = await preparePhoto(photo, frame);
      await uploadQueue.add(
        { ...size, id, campId, caption, state: isHeld ? "held" : "pending" },
        uri,
      );
    }
  }

  return { photos, edit, queueAll };
}
