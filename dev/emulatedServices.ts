import { createHttpMediaStore } from "@mashta/mobile/src/services/httpMediaStore";
import type { Services } from "@mashta/mobile/src/services/services";
import type { Persistence } from "firebase/auth";
import { emulatorPortsSchema, functionUrl } from "./emulators/address";
import { connectToEmulators } from "./emulators/connect";

/** The services that the phone's dev entry and the browser preview have in common. */
export function emulatedServices(
  host: string,
  persistence: Persistence,
): Omit<Services, "maps" | "geocoder" | "photoFolder"> {
  const ports = emulatorPortsSchema.parse(
    JSON.parse(process.env.EXPO_PUBLIC_EMULATOR_PORTS ?? "{}"),
  );
  const firebase = connectToEmulators({ host, ports }, persistence);
  const baseUrl = functionUrl({ host, ports }, "media");
  return {
    firebase,
    mediaStore: createHttpMediaStore({ baseUrl, auth: firebase.auth }),
    pagesUrl: functionUrl({ host, ports }, "pages"),
    contactEmail: "contact@mashta.test",
  };
}
