import { App } from "@mashta/mobile/App";
import { createMapServices } from "@mashta/mobile/src/components/maps/mapServices";
import { createDocumentPhotoFolder } from "@mashta/mobile/src/services/documentPhotoFolder";
import { storedSignIn } from "@mashta/mobile/src/services/storedSignIn";
import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { createElement } from "react";
import { Platform } from "react-native";
import { emulatedServices } from "./emulatedServices";
import { computerHost } from "./emulators/address";

const metroHost = Constants.expoConfig?.hostUri?.split(":")[0];
if (!metroHost) throw new Error("Start this entry with `npm run dev`.");

const services = {
  ...emulatedServices(computerHost(metroHost, Platform.OS), storedSignIn()),
  ...createMapServices(),
  photoFolder: createDocumentPhotoFolder(),
};

registerRootComponent(() => createElement(App, { services }));
