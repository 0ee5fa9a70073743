import { FUNCTIONS_REGION } from "@mashta/domain";
import { registerRootComponent } from "expo";
import { initializeApp } from "firebase/app";
import { createElement } from "react";
import { App } from "./App";
import { createDocumentPhotoFolder } from "./src/services/documentPhotoFolder";
import { openFirebase } from "./src/services/firebase";
import { createHttpMediaStore } from "./src/services/httpMediaStore";
import { nativeMaps } from "./src/components/maps/nativeMaps";
import { phoneGeocoder } from "./src/components/maps/phoneGeocoder";
import type { Services } from "./src/services/services";
import { readSettings } from "./src/services/settings";
import { storedSignIn } from "./src/services/storedSignIn";

const { project, contactEmail } = readSettings();
const firebase = openFirebase(initializeApp(project), storedSignIn());
const functionsUrl = `https://${FUNCTIONS_REGION}-${project.projectId}.cloudfunctions.net`;

const services: Services = {
  firebase,
  mediaStore: createHttpMediaStore({
    baseUrl: `${functionsUrl}/media`,
    auth: firebase.auth,
  }),
  photoFolder: createDocumentPhotoFolder(),
  geocoder: phoneGeocoder,
  maps: nativeMaps,
  pagesUrl: `${functionsUrl}/pages`,
  contactEmail,
};

registerRootComponent(() => createElement(App, { services }));
