import { targetRefOf } from "@mashta/domain";
import { call } from "@mashta/mobile/src/api/call";
import { hideTarget, suspendAccount } from "@mashta/mobile/src/api/moderationApi";
import memoize from "lodash/memoize";
import pMap from "p-map";
import type { EmulatorAddress } from "../emulators/address";
import { addCamp } from "./addCamp";
import { addCampPhotos, addGeneralAlbum } from "./addPhotos";
import { addQuarrel } from "./addQuarrel";
import { addReviews } from "./addReviews";
import { backdateCamp } from "./asOperator";
import {
  HELD_OWNERS_CAMPS,
  LOOKALIKE_CAMP,
  MANAGERS_CAMPS,
  REPORTED_CAMP,
  SAMPLE_CAMPS,
  SUSPENDED_OWNERS_CAMP,
  type SampleCamp,
} from "./camps";
import {
  COPYING_OWNER,
  HELD_OWNER,
  LOGINS,
  OTHER_OWNERS,
  REVIEWERS,
  SUSPENDED_OWNER,
  type Person,
} from "./people";
import { signUp } from "./signUp";

// The emulator starts a process for each simultaneous call to a function, which takes longer
// than waiting. So only calls to different functions go side by side.
const IN_TURN = { concurrency: 1 };
const FOUR_MONTHS_MS = 120 * 24 * 60 * 60 * 1000;

/** Fills empty emulators through the same functions and media store that the app calls. */
export async function loadSamples(address: EmulatorAddress): Promise<void> {
  const clientOf = memoize((person: Person) => signUp(address, person));
  const camper = await clientOf(LOGINS.camper);
  const supervisor = await clientOf(LOGINS.supervisor);

  async function addOwnedCamp(sample: SampleCamp, index: number) {
    const owner = await clientOf(ownerOf(sample, index));
    const camp = await addCamp(owner, sample, index + 1);
    // Hidden straight away, so that its owner's next camp waits.
    if (sample.name === HELD_OWNERS_CAMPS.hidden) {
      await hideTarget(supervisor, targetRefOf(camp), "الصور لا تطابق المخيم");
    }
    return { ...sample, owner, campId: camp.id };
  }

  const [camps, reviewers] = await Promise.all([
    pMap(SAMPLE_CAMPS.toReversed(), addOwnedCamp, IN_TURN),
    pMap(REVIEWERS, clientOf, IN_TURN),
  ]);
  // After the camps, because this writes the supervisor's account, which hiding a camp reads.
  await addGeneralAlbum(supervisor);
  // One after the other, because the emulator can fail one of two simultaneous writes to a camp.
  for (const camp of camps) {
    await addReviews(camp, reviewers);
    await addCampPhotos(camp.owner, camp.campId, camp.scenes);
  }

  for (const { name, campId, owner } of camps) {
    if (name === REPORTED_CAMP) {
      const reason = "السعر الفعلي أعلى من المكتوب";
      await call(camper, "reportTarget", { targetKind: "camp", targetId: campId, reason });
      await addQuarrel(campId, { owner, author: await clientOf(COPYING_OWNER), reader: camper });
    } else if (name === SUSPENDED_OWNERS_CAMP) {
      await suspendAccount(supervisor, owner.uid, "يطلب عربونًا لمخيم لا يملكه");
    } else if (name === MANAGERS_CAMPS.unconfirmed) {
      await backdateCamp(campId, Date.now() - FOUR_MONTHS_MS);
    }
  }
}

function ownerOf({ name }: SampleCamp, index: number): Person {
  if (Object.values(MANAGERS_CAMPS).includes(name)) return LOGINS.manager;
  if (Object.values(HELD_OWNERS_CAMPS).includes(name)) return HELD_OWNER;
  if (name === SUSPENDED_OWNERS_CAMP) return SUSPENDED_OWNER;
  if (name === LOOKALIKE_CAMP) return COPYING_OWNER;
  return index % 2 === 0 ? OTHER_OWNERS[0] : OTHER_OWNERS[1];
}
