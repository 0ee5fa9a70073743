import { onlineManager } from "@tanstack/react-query";
import { configure, render, screen } from "@testing-library/react-native";
import { deleteApp } from "firebase/app";
import { updateCurrentUser, type User } from "firebase/auth";
import { setLogLevel } from "firebase/firestore/lite";
import { setImmediate } from "node:timers/promises";
import { App } from "../../apps/mobile/App";
import type { Services } from "../../apps/mobile/src/services/services";
import { storedSignIn } from "../../apps/mobile/src/services/storedSignIn";
import { openSession } from "../../apps/mobile/src/stores/session";
import { functionUrl } from "../../dev/emulators/address";
import { connectToEmulators } from "../../dev/emulators/connect";
import { fakeGeocoder } from "../../dev/fakes/fakeGeocoder";
import { createFakeMediaStore } from "../../dev/fakes/fakeMediaStore";
import { drawnMaps } from "../../dev/fakes/maps/drawnMaps";
import { createMemoryPhotoFolder } from "../../dev/fakes/memoryPhotoFolder";
import { cutOffStorage } from "./device/storage";
import { clearEmulators, emulatorAddress } from "./emulators";
import { skipSeconds } from "./interruptions";

// The first call to each function waits for the emulator to start it.
configure({ asyncUtilTimeout: 20_000 });

// Firestore logs each request that a test makes fail.
setLogLevel("silent");

let closeRunningApp: (() => Promise<void>) | undefined;

async function closeApp() {
  await closeRunningApp?.();
  closeRunningApp = undefined;
}

beforeEach(clearEmulators);
beforeEach(() => {
  // Real responses and real timers arrive between a test's steps, where no `act` can wrap them.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
afterEach(closeApp);

/** Leaves on the phone what an earlier sign-in would have. That is quicker than the screens. */
export async function storeSignIn(user: User) {
  const { auth } = connectToEmulators(emulatorAddress(), storedSignIn());
  await updateCurrentUser(auth, user);
  await deleteApp(auth.app);
  (await openSession()).setState({ uid: user.uid, workOwner: user.uid });
}

/** Starts the whole app on the emulators, with the fakes or whichever services the test hands in. */
export async function openApp(handedIn: Partial<Omit<Services, "firebase">> = {}) {
  const fakes = { mediaStore: createFakeMediaStore(), photoFolder: createMemoryPhotoFolder() };

  async function launch() {
    const firebase = connectToEmulators(emulatorAddress(), storedSignIn());
    const services = {
      ...fakes,
      firebase,
      geocoder: fakeGeocoder,
      maps: drawnMaps,
      pagesUrl: functionUrl(emulatorAddress(), "pages"),
      contactEmail: "contact@example.test",
      ...handedIn,
    };
    const { unmount } = render(<App services={services} />);
    closeRunningApp = async () => {
      cutOffStorage();
      unmount();
      // React Query keeps this in a global, which a real restart would not.
      onlineManager.setOnline(true);
      // Deleting the app cancels its requests, which a killed app would not live to log.
      const log = jest.spyOn(console, "warn").mockImplementation();
      await deleteApp(firebase.auth.app);
      await setImmediate();
      log.mockRestore();
    };
    await screen.findAllByRole("button");
  }

  await launch();
  return {
    ...fakes,
    /** Kills the app and starts it afresh on the same storage. `meanwhile` runs in between. */
    async restart(meanwhile?: () => unknown) {
      // The app writes its query cache at most once per second.
      await skipSeconds(2);
      await closeApp();
      await meanwhile?.();
      await launch();
    },
  };
}
