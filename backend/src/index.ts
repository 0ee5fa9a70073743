import { FUNCTIONS_REGION } from "@mashta/domain";
import { onRequest } from "firebase-functions/https";
import * as accountDeletion from "./accounts/accountDeletion";
import * as registration from "./accounts/registration";
import * as album from "./album/albumPhotos";
import { callable } from "./callable";
import * as campDeletion from "./camps/campDeletion";
import * as campEditing from "./camps/campEditing";
import { handleMediaRequest } from "./media/mediaRequest";
import * as accountSummaries from "./moderation/accountSummaries";
import * as deciding from "./moderation/deciding";
import * as reporting from "./moderation/reporting";
import * as suspending from "./moderation/suspending";
import * as campPhotos from "./photos/campPhotos";
import * as replies from "./reviews/replies";
import * as reviewDeletion from "./reviews/reviewDeletion";
import * as reviewWriting from "./reviews/reviewWriting";

// A sweep goes on after the phone has stopped waiting for it.
const SWEEPING = { timeoutSeconds: 540 };

export const createAccount = callable("createAccount", registration.createAccount);
export const becomeManager = callable("becomeManager", registration.becomeManager);
export const deleteAccount = callable("deleteAccount", accountDeletion.deleteAccount, SWEEPING);

export const saveCamp = callable("saveCamp", campEditing.saveCamp);
export const setCampPaused = callable("setCampPaused", campEditing.setCampPaused);
export const confirmCamp = callable("confirmCamp", campEditing.confirmCamp);
export const deleteCamp = callable("deleteCamp", campDeletion.deleteCamp, SWEEPING);

export const saveReview = callable("saveReview", reviewWriting.saveReview);
export const deleteReview = callable("deleteReview", reviewDeletion.deleteReview);
export const saveReply = callable("saveReply", replies.saveReply);
export const deleteReply = callable("deleteReply", replies.deleteReply);

export const reserveCampPhoto = callable("reserveCampPhoto", campPhotos.reserveCampPhoto);
export const settleCampPhoto = callable("settleCampPhoto", campPhotos.settleCampPhoto);
export const reorderCampPhotos = callable("reorderCampPhotos", campPhotos.reorderCampPhotos);
export const deleteCampPhoto = callable("deleteCampPhoto", campPhotos.deleteCampPhoto);

export const reserveAlbumPhoto = callable("reserveAlbumPhoto", album.reserveAlbumPhoto);
export const addAlbumPhoto = callable("addAlbumPhoto", album.addAlbumPhoto);
export const deleteAlbumPhoto = callable("deleteAlbumPhoto", album.deleteAlbumPhoto);

export const reportTarget = callable("reportTarget", reporting.reportTarget);
export const hideTarget = callable("hideTarget", deciding.hideTarget);
export const unhideTarget = callable("unhideTarget", deciding.unhideTarget);
export const removeReply = callable("removeReply", deciding.removeReply);
export const dismissReports = callable("dismissReports", deciding.dismissReports);
export const approveCamp = callable("approveCamp", deciding.approveCamp);
export const suspendAccount = callable("suspendAccount", suspending.suspendAccount, SWEEPING);
export const liftSuspension = callable("liftSuspension", suspending.liftSuspension, SWEEPING);
export const describeAccounts = callable("describeAccounts", accountSummaries.describeAccounts);

// Any origin is allowed, since requests authenticate with a bearer token and never with a cookie.
export const media = onRequest(
  {
    cors: true,
    region: FUNCTIONS_REGION,
    // Ten of the largest uploads at once peak at about 700 MiB.
    memory: "1GiB",
    concurrency: 10,
    maxInstances: 10,
    timeoutSeconds: 120,
  },
  handleMediaRequest,
);

export { pages } from "./pages/pages";
