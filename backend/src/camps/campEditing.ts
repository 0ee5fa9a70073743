import {
  isCampIdOf,
  LIMITS,
  NO_RATING,
  normalizeName,
  Problem,
  type Account,
  type CallData,
  type Camp,
  type ParsedCampForm,
} from "@mashta/domain";
import type { Transaction } from "firebase-admin/firestore";
import { readCaller } from "../accounts/caller";
import { countAgainstDailyLimit } from "../accounts/dailyLimits";
import { camps, deletedCamps } from "../collections";
import { readOne, transact, transactInTurn } from "../database";
import { clearPhone, hiddenByAfterChange, readHoldFacts } from "../moderation/holds";
import { requireRevision } from "../revisions";
import { readOwnCamp, requireOwnCamp } from "./campAccess";
import { campCountOf, lastCampNumber, readCounter, setCounter } from "./campCounters";
import { changeCamp, type CampChanges } from "./campStore";

export function saveCamp(uid: string, { campId, revision, form }: CallData<"saveCamp">) {
  return transactInTurn(revision === 0 ? lastCampNumber : camps.doc(campId), async (tx) => {
    const owner = await readCaller(tx, uid);
    const existing = await readOne(tx, camps.doc(campId));
    if (revision === 0 && !existing) return createCamp(tx, owner, campId, form);

    const camp = requireOwnCamp(owner, existing);
    requireRevision(camp.revision, revision);
    return reviseCamp(tx, owner, camp, { ...detailsOf(form), updatedAt: Date.now() });
  });
}

export function setCampPaused(
  uid: string,
  { campId, revision, paused }: CallData<"setCampPaused">,
) {
  return transactInTurn(camps.doc(campId), async (tx) => {
    const owner = await readCaller(tx, uid);
    const camp = await readOwnCamp(tx, owner, campId);
    requireRevision(camp.revision, revision);
    return reviseCamp(tx, owner, camp, { paused });
  });
}

export function confirmCamp(uid: string, { campId }: CallData<"confirmCamp">) {
  return transact(async (tx) => {
    const camp = await readOwnCamp(tx, await readCaller(tx, uid), campId);
    return changeCamp(tx, camp, { updatedAt: Date.now() });
  });
}

/** Stores an owner's changes as the camp's next revision. */
async function reviseCamp(tx: Transaction, owner: Account, camp: Camp, changes: CampChanges) {
  const after = { ...camp, ...changes };
  const facts = await readHoldFacts(tx, after);
  const hiddenBy = hiddenByAfterChange(owner, { before: camp, after }, facts);

  const revised = changeCamp(tx, camp, { ...changes, hiddenBy, revision: camp.revision + 1 });
  if (revised.status === "published" && !facts.isPhoneCleared) clearPhone(tx, revised);
  return revised;
}

async function createCamp(tx: Transaction, owner: Account, campId: string, form: ParsedCampForm) {
  if (owner.role === "camper" || !isCampIdOf(owner.id, campId)) throw new Problem("notAllowed");
  if (await readOne(tx, deletedCamps.doc(campId))) throw new Problem("campGone");
  const campCount = await readCounter(tx, campCountOf(owner.id));
  if (campCount >= LIMITS.campsPerManager) throw new Problem("tooManyCamps");

  const campNumber = (await readCounter(tx, lastCampNumber)) + 1;
  const unsaved = unsavedCamp({ id: campId, campNumber, ownerId: owner.id }, form);
  const camp = await reviseCamp(tx, owner, unsaved, {});

  countAgainstDailyLimit(tx, owner, "camps");
  setCounter(tx, lastCampNumber, campNumber);
  setCounter(tx, campCountOf(owner.id), campCount + 1);
  return camp;
}

function unsavedCamp(
  identity: Pick<Camp, "id" | "campNumber" | "ownerId">,
  form: ParsedCampForm,
): Camp {
  const now = Date.now();
  return {
    ...identity,
    ...detailsOf(form),
    ...NO_RATING,
    photoKeys: [],
    deletedPhotoIds: [],
    photoOrderRevision: 0,
    status: "draft",
    hiddenBy: null,
    hiddenReason: null,
    paused: false,
    reported: false,
    deleting: false,
    createdAt: now,
    listedAt: null,
    updatedAt: now,
    revision: 0,
    changeCount: 0,
  };
}

function detailsOf({ location, ...fields }: ParsedCampForm) {
  return {
    ...fields,
    nameNormalized: normalizeName(fields.name),
    lat: location?.lat ?? null,
    lng: location?.lng ?? null,
  };
}
