import { WHOLE_PHOTO, type CropFrame } from "@mashta/domain";
import { randomUUID } from "expo-crypto";
import { useEffect, useState } from "react";
import { useStores, useServices } from "../../context/appContexts";
import type { PickedPhoto } from "../../device/pickPhotos";
import { cropForUpload } from "../../device/preparePhoto";
import type { Routes } from "../../navigation/routes";
import type { NewPhoto } from "../../stores/uploadQueue";

/** A picked photo with what its owner chose for it. */
export type FramedPhoto = PickedPhoto & { id: string; frame: CropFrame; caption: string };

function unframed(photo: PickedPhoto): FramedPhoto {
  return { ...photo, id: randomUUID(), frame: WHOLE_PHOTO, caption: "" };
}

export function useFramedPhotos({ picked, campId, awaitsCamp }: Routes["Crop"]) {
  const { photoFolder } = useServices();
  const { uploadQueue } = useStores();
  const [photos, setPhotos] = useState(() => picked.map(unframed));

  useEffect(() => {
    return () => picked.forEach(({ uri }) => photoFolder.removeTemporary(uri));
  }, [picked, photoFolder]);

  function edit(id: string, change: (photo: FramedPhoto) => Partial<FramedPhoto>) {
    setPhotos((all) =>
      all.map((photo) => (photo.id === id ? { ...photo, ...change(photo) } : photo)),
    );
  }

  function remove(id: string) {
    setPhotos((all) => all.filter((photo) => photo.id !== id));
  }

  async function queueAll() {
    const state = awaitsCamp ? "held" : "pending";
    const cropped: NewPhoto[] = [];
    for (const { id, caption, frame, ...photo } of photos) {
      cropped.push({ ...(await cropForUpload(photo, frame)), id, campId, caption, state });
    }
    await uploadQueue.add(cropped);
  }

  return { photos, edit, remove, queueAll };
}
