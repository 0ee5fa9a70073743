import { App } from "@mashta/mobile/App";
import { createDocumentPhotoFolder } from "@mashta/mobile/src/services/documentPhotoFolder";
import { nativeMaps } from "@mashta/mobile/src/components/maps/nativeMaps";
import { storedSignIn } from "@mashta/mobile/src/services/storedSignIn";
import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { createElement } from "react";
import { emulatedServices } from "./emulatedServices";

// The emulators run on the computer that the phone loaded this bundle from.
const host = Constants.expoConfig?.hostUri?.split(":")[0];
if (!host) throw new Error("Start this entry with `npm run dev`.");

const services = {
  ...emulatedServices(host, storedSignIn()),
  photoFolder: createDocumentPhotoFolder(),
  maps: nativeMaps,
};

registerRootComponent(() => createElement(App, { services }));
