import { register } from "@mashta/mobile/src/api/registration";
import type { FirebaseHandles } from "@mashta/mobile/src/services/firebase";
import { createHttpMediaStore } from "@mashta/mobile/src/services/httpMediaStore";
import type { MediaStore } from "@mashta/mobile/src/services/mediaStore";
import { inMemoryPersistence } from "firebase/auth";
import { randomUUID } from "node:crypto";
import { functionUrl, type EmulatorAddress } from "../emulators/address";
import { connectToEmulators } from "../emulators/connect";
import { makeSupervisor } from "./asOperator";
import { SAMPLE_PASSWORD, type Person } from "./people";

/** A signed-in person, with a connection of their own. */
export type Client = FirebaseHandles & { uid: string; mediaStore: MediaStore };

export async function signUp(address: EmulatorAddress, person: Person): Promise<Client> {
  const firebase = connectToEmulators(address, inMemoryPersistence, randomUUID());
  const role = person.role === "supervisor" ? "camper" : person.role;
  const account = await register(firebase, { ...person, role, password: SAMPLE_PASSWORD });
  if (person.role === "supervisor") await makeSupervisor(person.email);

  const baseUrl = functionUrl(address, "media");
  const mediaStore = createHttpMediaStore({ baseUrl, auth: firebase.auth });
  return { ...firebase, uid: account.id, mediaStore };
}
