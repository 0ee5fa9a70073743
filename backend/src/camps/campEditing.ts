import {
  earnedStatus,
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
import { camps } from "../collections";
import { readOne, transact, transactInTurn } from "../database";
import { readOwnCamp, requireOwnCamp } from "./campAccess";
import { campCountOf, lastCampNumber, readCounter, setCounter } from "./campCounters";
import { addCamp, changeCamp } from "./campStore";

export function saveCamp(
  uid: string,
  { campId, revision, isNew = revision === 0, form }: CallData<"saveCamp">,
) {
  return transactInTurn(isNew ? lastCampNumber : camps.doc(campId), async (tx) => {
    const caller = await readCaller(tx, uid);
    const existing = await readOne(tx, camps.doc(campId));
    if (isNew && !existing) return createCamp(tx, caller, campId, form);

    const camp = requireOwnCamp(caller, existing);
    const details = detailsOf(form);
    return changeCamp(tx, camp, {
      ...details,
      status: camp.status === "hidden" ? "hidden" : earnedStatus(details),
      updatedAt: Date.now(),
    });
  });
}

export function confirmCamp(uid: string, { campId }: CallData<"confirmCamp">) {
  return transact(async (tx) => {
    const camp = await readOwnCamp(tx, await readCaller(tx, uid), campId);
    return changeCamp(tx, camp, { updatedAt: Date.now() });
  });
}

async function createCamp(
  tx: Transaction,
  owner: Account,
  campId: string,
  form: ParsedCampForm,
): Promise<Camp> {
  if (owner.role !== "manager" || !isCampIdOf(owner.id, campId)) throw new Problem("notAllowed");
  const campCount = await readCounter(tx, campCountOf(owner.id));
  if (campCount >= LIMITS.campsPerManager) throw new Problem("tooManyCamps");

  const campNumber = (await readCounter(tx, lastCampNumber)) + 1;
  setCounter(tx, lastCampNumber, campNumber);
  setCounter(tx, campCountOf(owner.id), campCount + 1);

  const details = detailsOf(form);
  const now = Date.now();
  return addCamp(tx, {
    ...details,
    ...NO_RATING,
    id: campId,
    campNumber,
    ownerId: owner.id,
    photoKeys: [],
    deletedPhotoIds: [],
    status: earnedStatus(details),
    hiddenBy: null,
    hiddenReason: null,
    paused: false,
    reported: false,
    deleting: false,
    createdAt: now,
    updatedAt: now,
    revision: 1,
    changeCount: 0,
  });
}

function detailsOf({ location, ...fields }: ParsedCampForm) {
  return {
    ...fields,
    nameNormalized: normalizeName(fields.name),
    lat: location?.lat ?? null,
    lng: location?.lng ?? null,
  };
}
