import "react-native-gesture-handler/jestSetup";
import { Image } from "expo-image";
import { AppState, Linking, Share } from "react-native";
import { addAppStateListener } from "./appState";
import { interceptors, phoneFetch, setSignal } from "./network";
import { phone, resetPhone } from "./phone";
import { storage } from "./storage";

jest.mock(
  "@react-native-async-storage/async-storage",
  () => jest.requireActual("./storage").asyncStorageModule,
);
jest.mock("@react-native-community/netinfo", () => jest.requireActual("./network").netInfoModule);
jest.mock("expo-clipboard", () => jest.requireActual("./system").clipboardModule);
jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));
jest.mock("expo-font", () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock("expo-image-manipulator", () => jest.requireActual("./photos").imageManipulatorModule);
jest.mock("expo-image-picker", () => jest.requireActual("./photos").imagePickerModule);
jest.mock("expo-linking", () => jest.requireActual("./system").linkingModule);
jest.mock("expo-localization", () => jest.requireActual("./system").localizationModule);
jest.mock("expo-location", () => jest.requireActual("./system").locationModule);
jest.mock("react-native-reanimated", () => jest.requireActual("react-native-reanimated/mock"));
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));

globalThis.fetch = phoneFetch;

beforeEach(async () => {
  resetPhone();
  storage.clear();
  interceptors.clear();
  globalThis.fetch = phoneFetch;
  jest.setSystemTime(jest.getRealSystemTime());
  await setSignal("online");
  jest.spyOn(AppState, "addEventListener").mockImplementation(addAppStateListener);
  jest.spyOn(Image, "prefetch").mockResolvedValue(true);
  jest.spyOn(Linking, "getInitialURL").mockImplementation(async () => phone.startLink);
  jest.spyOn(Share, "share").mockImplementation(async ({ message }) => {
    phone.sharedTexts.push(message);
    return { action: Share.sharedAction };
  });
});
