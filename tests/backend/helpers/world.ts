import { clearEmulators } from "../../helpers/emulators";
import {
  albumPhoto,
  complaintAbout,
  deleteCamp,
  deleteReviewBy,
  editOf,
  NAME_ONLY,
  publishedCamp,
  replyTo,
  reviewBy,
  uploadedPhoto,
} from "./content";
import { hide, suspend } from "./decisions";
import { camper, guest, manager, supervisor } from "./people";

export type World = Awaited<ReturnType<typeof buildWorld>>;

/** One user of each kind, and a document of each kind in each state. */
export async function buildWorld() {
  await clearEmulators();
  const people = {
    guest: guest(),
    camper: await camper(),
    author: await camper(),
    owner: await manager(),
    otherManager: await manager(),
    suspended: await manager(),
    supervisor: await supervisor(),
    otherSupervisor: await supervisor(),
  };
  const { author, owner, otherManager } = people;

  async function campWithPhotoAndReview() {
    const camp = await publishedCamp(owner);
    return { camp, photo: await uploadedPhoto(owner, camp), review: await reviewBy(author, camp) };
  }

  const published = await campWithPhotoAndReview();
  await people.camper.direct.reportTarget(complaintAbout(published.camp));
  await people.camper.direct.reportTarget(complaintAbout(published.review));
  await replyTo(owner, published.review);

  const draft = await campWithPhotoAndReview();
  await owner.direct.saveCamp(editOf(draft.camp, NAME_ONLY));

  const hiddenReview = await reviewBy(author, await publishedCamp(owner));
  await hide(people.supervisor, hiddenReview);

  const hidden = await campWithPhotoAndReview();
  await hide(people.supervisor, hidden.camp);
  const waiting = { camp: await publishedCamp(owner) };

  // A tombstone of each kind.
  await reviewBy(otherManager, published.camp);
  await deleteReviewBy(otherManager, published.camp);
  await deleteCamp(otherManager, await publishedCamp(otherManager));

  const suspended = {
    camp: await publishedCamp(people.suspended, { phone: "0559999999" }),
    review: await reviewBy(people.suspended, published.camp),
  };
  await suspend(people.supervisor, people.suspended);

  return {
    people,
    published,
    draft,
    hidden,
    waiting,
    suspended,
    hiddenReview,
    albumPhoto: await albumPhoto(people.supervisor),
  };
}
