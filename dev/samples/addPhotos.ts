import { call } from "@mashta/mobile/src/api/call";
import { randomUUID } from "node:crypto";
import { PICTURE_SIZE, pictureOf, SCENE_CAPTIONS, type Scene } from "./pictures";
import type { Client } from "./signUp";

export async function addCampPhotos(owner: Client, campId: string, scenes: Scene[]) {
  for (const scene of scenes) {
    const photo = { campId, photoId: randomUUID() };
    const { storageKey } = await call(owner, "reserveCampPhoto", { ...photo, ...PICTURE_SIZE });
    await owner.mediaStore.put(await pictureOf(scene), storageKey);
    await call(owner, "settleCampPhoto", { ...photo, uploadState: "uploaded" });
  }
}

export async function addGeneralAlbum(supervisor: Client) {
  for (const [scene, caption] of Object.entries(SCENE_CAPTIONS)) {
    const photoId = randomUUID();
    const { storageKey } = await call(supervisor, "reserveAlbumPhoto", { photoId });
    await supervisor.mediaStore.put(await pictureOf(scene), storageKey);
    await call(supervisor, "addAlbumPhoto", { photoId, caption: `${caption} (رسم تجريبي)` });
  }
}
