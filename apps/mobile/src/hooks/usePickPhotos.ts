import { Problem, problemOf } from "@mashta/domain";
import { focusManager, useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { useServices } from "../context/appContexts";
import {
  isCameraAllowed,
  pickFiles,
  type PhotoOrigin,
  type PickedPhoto,
} from "../device/pickPhotos";
import { openFiles } from "../device/preparePhoto";

/** Gets up to `room` photos from the camera or the library, and says why any others were left. */
export function usePickPhotos(room: number, onPicked: (photos: PickedPhoto[]) => void) {
  const { photoFolder } = useServices();

  const picking = useMutation({
    async mutationFn(origin: PhotoOrigin) {
      if (room <= 0 && origin !== "beforeRestart") throw new Problem("tooManyPhotos");
      const files = await pickFiles(origin);
      const { photos, problems } = await openFiles(photoFolder, files, room);
      if (photos.length > 0) onPicked(photos);
      const isOverflowing = files.length > room && photos.length === room;
      return { problems, overflow: isOverflowing && { picked: files.length, taken: room } };
    },
  });
  const { mutate, reset } = picking;
  const problem = picking.error && problemOf(picking.error);

  useEffect(() => mutate("beforeRestart"), [mutate]);

  useEffect(() => {
    if (problem === "tooManyPhotos" && room > 0) reset();
  }, [problem, room, reset]);

  // The person may come back from Settings with the permission granted.
  useEffect(() => {
    if (problem !== "cameraDenied") return;
    return focusManager.subscribe(() => {
      void isCameraAllowed().then((isAllowed) => isAllowed && reset());
    });
  }, [problem, reset]);

  return picking;
}
