import { Problem } from "@mashta/domain";
import { FirebaseAuthError, type DecodedIdToken } from "firebase-admin/auth";
import { closeCamp, sweepCamp } from "../camps/campDeletion";
import {
  camps,
  decisions,
  deletedCamps,
  heldPhones,
  media,
  reports,
  suspensions,
  users,
} from "../collections";
import { deleteAll, readAll, readOne, removeEach, transact } from "../database";
import { auth } from "../firebase";
import { sweepMedia } from "../media/reservations";
import { withdrawReport } from "../moderation/reporting";
import { holdHiddenCampPhones } from "../moderation/suspending";
import { sweepReviewsBy } from "../reviews/reviewDeletion";
import { findAuthUser } from "./authUser";

const RECENT_SIGN_IN_SECONDS = 5 * 60;

export async function deleteAccount(
  uid: string,
  _nothing: unknown,
  token: DecodedIdToken,
): Promise<null> {
  const signedInRecently = Date.now() / 1000 - token.auth_time <= RECENT_SIGN_IN_SECONDS;
  // Somebody whose deletion has finished cannot sign in again, and may still ask again.
  if (!signedInRecently && (await findAuthUser({ uid }))) throw new Problem("signInRequired");

  await removeAccount(uid);
  return null;
}

export async function removeAccount(uid: string): Promise<void> {
  await closeAccount(uid);
  await sweepAccount(uid);
  await deleteUserDocument(uid);
  // The sign-in goes last, so that the user can come back to finish an interrupted sweep.
  await deleteSignIn(uid);
}

function closeAccount(uid: string): Promise<void> {
  return transact(async (tx) => {
    const account = await readOne(tx, users.doc(uid));
    if (!account) return;
    const ownCamps = await readAll(tx, camps.where("ownerId", "==", uid));

    await holdHiddenCampPhones(tx, account);
    tx.update(users.doc(uid), { deleting: true });
    for (const camp of ownCamps) closeCamp(tx, camp);
  });
}

async function sweepAccount(uid: string): Promise<void> {
  await removeEach(camps.where("ownerId", "==", uid), (camp) => sweepCamp(camp.id));
  await deleteAll(deletedCamps.where("ownerId", "==", uid));
  await sweepReviewsBy(uid);
  await removeEach(reports.where("reporterId", "==", uid), withdrawReport);
  await deleteAll(decisions.where("targetOwnerId", "==", uid));
  // What a supervisor has added to the general album belongs to the album, and stays.
  await sweepMedia(media.where("ownerId", "==", uid).where("finished", "==", false));
}

/** A suspension that holds phone numbers stays, without the name, so that it can be lifted. */
function deleteUserDocument(uid: string): Promise<void> {
  return transact(async (tx) => {
    const holdsPhones = await readOne(tx, heldPhones.doc(uid));
    if (holdsPhones) tx.update(suspensions.doc(uid), { displayName: null, state: "suspended" });
    else tx.delete(suspensions.doc(uid));
    tx.delete(users.doc(uid));
  });
}

async function deleteSignIn(uid: string): Promise<void> {
  try {
    await auth.deleteUser(uid);
  } catch (error) {
    if (!(error instanceof FirebaseAuthError && error.hasCode("user-not-found"))) throw error;
  }
}
