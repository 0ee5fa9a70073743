import { FUNCTIONS_REGION } from "@mashta/domain";
import { registerRootComponent } from "expo";
import { initializeApp } from "firebase/app";
import { createElement } from "react";
import { App } from "./App";
import { createMapServices } from "./src/components/maps/mapServices";
import { createDocumentPhotoFolder } from "./src/services/documentPhotoFolder";
import { openFirebase } from "./src/services/firebase";
import { createHttpMediaStore } from "./src/services/httpMediaStore";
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
  ...createMapServices(),
  pagesUrl: `${functionsUrl}/pages`,
  contactEmail,
};

registerRootComponent(() => createElement(App, { services }));
