import "@expo/metro-runtime";
import { App } from "@mashta/mobile/App";
import { registerRootComponent } from "expo";
import { browserLocalPersistence } from "firebase/auth";
import { emulatedServices } from "../emulatedServices";
import { fakeGeocoder } from "../fakes/fakeGeocoder";
import { drawnMaps } from "../fakes/maps/drawnMaps";
import { createMemoryPhotoFolder } from "../fakes/memoryPhotoFolder";
import { ReadingDirection } from "./ReadingDirection";

const services = {
  ...emulatedServices(window.location.hostname, browserLocalPersistence),
  photoFolder: createMemoryPhotoFolder(),
  maps: drawnMaps,
  geocoder: fakeGeocoder,
};

function Preview() {
  return (
    <ReadingDirection>
      <App services={services} />
    </ReadingDirection>
  );
}

registerRootComponent(Preview);
