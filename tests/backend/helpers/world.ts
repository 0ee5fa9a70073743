import { clearEmulators } from "../../helpers/emulators";
import {
  albumPhoto,
  complaintAbout,
  editOf,
  NAME_ONLY,
  publishedCamp,
  reviewBy,
  uploadedPhoto,
} from "./content";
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
    supervisor: await supervisor(),
    otherSupervisor: await supervisor(),
  };
  const { author, owner, otherManager } = people;
  const hide = (item) => people.supervisor.direct.hideTarget(complaintAbout(item));

  async function campWithPhotoAndReview() {
    const camp = await publishedCamp(owner);
    return { camp, photo: await uploadedPhoto(owner, camp), review: await reviewBy(author, camp) };
  }

  const published = await campWithPhotoAndReview();
  await people.camper.direct.reportTarget(complaintAbout(published.camp));
  await people.camper.direct.reportTarget(complaintAbout(published.review));
  await owner.direct.saveReply({ reviewId: published.review.id, reply: "Thank you" });

  const draft = await campWithPhotoAndReview();
  await owner.direct.saveCamp(editOf(draft.camp, NAME_ONLY));

  const hidden = await campWithPhotoAndReview();
  await hide(hidden.camp);

  const hiddenReview = await reviewBy(author, await publishedCamp(owner));
  await hide(hiddenReview);

  // Deleting a hidden review leaves a ban.
  await hide(await reviewBy(otherManager, published.camp));
  await otherManager.direct.deleteReview({ campId: published.camp.id });

  return {
    people,
    published,
    draft,
    hidden,
    hiddenReview,
    albumPhoto: await albumPhoto(people.supervisor),
  };
}
