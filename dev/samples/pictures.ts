import memoize from "lodash/memoize";
import path from "node:path";
import sharp from "sharp";

/** The drawings in scenes/, each with its caption in the general album. */
export const SCENE_CAPTIONS = {
  "shore-at-dusk": "مغرب على شاطئ العقير",
  "cliff-edge-night": "ليلة على حافة طويق",
  "mountain-domes": "قباب بين جبال عسفان",
  "rock-valley": "صباح بين صخور العلا",
  "beach-camp": "كشتة بحرية في ذهبان",
  "spring-pasture": "الربيع والخزامى بعد الوسم",
  "palm-grove": "بين نخيل عنيزة",
  "campfire-night": "شبّة النار في الصياهد",
  "white-tents-under-cliffs": "خيام تحت جبال العمارية",
  "domes-under-stars": "نجوم العلا",
  "red-sands": "الرمال الحمراء",
  "bedouin-tent-at-sunset": "غروب الثمامة",
};
export type Scene = keyof typeof SCENE_CAPTIONS;

export const PICTURE_SIZE = { width: 800, height: 560 };

/** The scene as a JPEG, which is what a phone uploads. */
export const pictureOf = memoize(async (scene: string): Promise<Blob> => {
  const drawing = sharp(path.join(__dirname, "scenes", `${scene}.svg`));
  const jpeg = await drawing.resize(PICTURE_SIZE).jpeg({ quality: 90 }).toBuffer();
  return new Blob([new Uint8Array(jpeg)], { type: "image/jpeg" });
});
