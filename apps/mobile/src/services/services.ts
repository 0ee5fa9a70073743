import type { FirebaseHandles } from "./firebase";
import type { Geocoder } from "./geocoder";
import type { MapViews } from "./maps";
import type { MediaStore } from "./mediaStore";
import type { PhotoFolder } from "./photoFolder";

/** Everything outside the app that it depends on. An entry point builds it and hands it to App. */
export type Services = {
  firebase: FirebaseHandles;
  mediaStore: MediaStore;
  photoFolder: PhotoFolder;
  geocoder: Geocoder;
  maps: MapViews;
  /** The address of the function that serves shared camps as web pages. */
  pagesUrl: string;
  /** Where "Contact us" writes to. */
  contactEmail: string;
};
