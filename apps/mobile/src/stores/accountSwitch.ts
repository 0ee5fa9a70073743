import type { Session } from "./session";
import type { Stores } from "./stores";

export function startSession(stores: Stores, uid: string) {
  const before = stores.session.getState();
  if (uid === before.uid) return;
  if (before.workOwner !== null && before.workOwner !== uid) dropUnsavedWork(stores);
  stores.session.setState({ uid, workOwner: uid, endedBy: null });
}

export function endSession(stores: Stores, endedBy: NonNullable<Session["endedBy"]>) {
  const { workOwner } = stores.session.getState();
  // After a sign-in that merely expired, unsaved work waits for its owner to sign in again.
  if (endedBy !== "expiry") dropUnsavedWork(stores);
  if (endedBy === "deletion" && workOwner) {
    stores.savedCamps.dropAccount(workOwner);
    stores.seenReviews.dropAccount(workOwner);
  }
  stores.preferences.setState({ isPastWelcome: false });
  stores.session.setState({ uid: null, endedBy });
}

function dropUnsavedWork({ uploadQueue, unsavedForms, unsavedReviews, session }: Stores) {
  uploadQueue.clear();
  unsavedForms.clear();
  unsavedReviews.clear();
  session.setState({ workOwner: null });
}
