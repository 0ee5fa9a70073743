import { call } from "@mashta/mobile/src/api/call";
import pMap from "p-map";
import type { EmulatorAddress } from "../emulators/address";
import { addCamp } from "./addCamp";
import { addCampPhotos, addGeneralAlbum } from "./addPhotos";
import { addReviews } from "./addReviews";
import { backdateCamp } from "./asOperator";
import { MANAGERS_CAMPS, REPORTED_CAMP, SAMPLE_CAMPS, type SampleCamp } from "./camps";
import { LOGINS, OTHER_OWNER, REVIEWERS } from "./people";
import { signUp } from "./signUp";

// The emulator starts a process for each simultaneous call to a function, which takes longer
// than waiting. So only calls to different functions go side by side.
const IN_TURN = { concurrency: 1 };
const FOUR_MONTHS_MS = 120 * 24 * 60 * 60 * 1000;

/** Fills empty emulators through the same functions and media store that the app calls. */
export async function loadSamples(address: EmulatorAddress): Promise<void> {
  const camper = await signUp(address, LOGINS.camper);
  const manager = await signUp(address, LOGINS.manager);
  const supervisor = await signUp(address, LOGINS.supervisor);
  const otherOwner = await signUp(address, OTHER_OWNER);

  async function addOwnedCamp(sample: SampleCamp, index: number) {
    const owner = Object.values(MANAGERS_CAMPS).includes(sample.name) ? manager : otherOwner;
    const { id } = await addCamp(owner, sample, index + 1);
    return { ...sample, owner, campId: id };
  }

  const [camps, reviewers] = await Promise.all([
    pMap(SAMPLE_CAMPS.toReversed(), addOwnedCamp, IN_TURN),
    pMap(REVIEWERS, (person) => signUp(address, person), IN_TURN),
    addGeneralAlbum(supervisor),
  ]);
  const [reviews] = await Promise.all([
    pMap(camps, (camp) => addReviews(camp, reviewers), IN_TURN),
    pMap(camps, ({ owner, campId, scenes }) => addCampPhotos(owner, campId, scenes), IN_TURN),
  ]);

  for (const { id } of reviews.flat().filter(({ stars }) => stars === 1)) {
    const reason = "إعلان لمخيم آخر وليس تقييمًا";
    await call(camper, "reportTarget", { targetKind: "review", targetId: id, reason });
  }
  for (const { name, campId } of camps) {
    const target = { targetKind: "camp", targetId: campId } as const;
    if (name === REPORTED_CAMP) {
      await call(camper, "reportTarget", { ...target, reason: "السعر الفعلي أعلى من المكتوب" });
    } else if (name === MANAGERS_CAMPS.hidden) {
      await call(supervisor, "hideTarget", { ...target, reason: "الصور لا تطابق المخيم" });
    } else if (name === MANAGERS_CAMPS.unconfirmed) {
      await backdateCamp(campId, Date.now() - FOUR_MONTHS_MS);
    }
  }
}
