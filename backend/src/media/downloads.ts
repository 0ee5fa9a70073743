import { Problem, type PhotoSize } from "@mashta/domain";
import { requireOpenAccount } from "../accounts/caller";
import { mayReadCamp } from "../camps/campAccess";
import { camps, sizesOf, users } from "../collections";

/** Returns the viewer's uid, or null for a guest. */
type Identify = () => Promise<string | null>;

/**
 * One read for the album, two for a published camp and three for a private photo. Only that last
 * kind calls `identify`, so a stale token never costs anybody a public photo.
 */
export async function readPicture(
  storageKey: string,
  size: PhotoSize,
  identify: Identify,
): Promise<Buffer> {
  const picture = (await sizesOf(storageKey).doc(size).get()).data();
  if (!picture) throw new Problem("photoGone");

  const { campId, bytes } = picture;
  if (campId === null || (await maySeeCampPhoto(campId, storageKey, identify))) return bytes;
  throw new Problem("photoGone");
}

async function maySeeCampPhoto(campId: string, storageKey: string, identify: Identify) {
  const camp = (await camps.doc(campId).get()).data();
  if (!camp) return false;
  const isUploaded = camp.photoKeys.includes(storageKey);
  if (isUploaded && camp.status === "published") return true;

  const uid = await identify();
  if (uid === null) return false;
  const viewer = requireOpenAccount((await users.doc(uid).get()).data());
  return isUploaded ? mayReadCamp(viewer, camp) : camp.ownerId === uid;
}
