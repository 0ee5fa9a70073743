import { DEADLINE_MS, failAs, Problem } from "@mashta/domain";
import type { Auth } from "firebase/auth";
import { refusalSchema } from "./firebaseErrors";
import type { MediaStore } from "./mediaStore";
import { freshToken, request } from "./network";

/** The client of the `media` function, whose address is `baseUrl`. */
export function createHttpMediaStore({
  baseUrl,
  auth,
}: {
  baseUrl: string;
  auth: Auth;
}): MediaStore {
  const urlOf = (key: string) => `${baseUrl}/${encodeURIComponent(key)}`;

  async function send(kind: "upload" | "call", key: string, init: RequestInit) {
    const headers = {
      Authorization: `Bearer ${await freshToken(auth)}`,
      "Content-Type": "application/octet-stream",
    };
    await request(kind, async () => {
      const signal = AbortSignal.timeout(DEADLINE_MS[kind]);
      const response = await fetch(urlOf(key), { ...init, headers, signal }).catch(
        failAs("timedOut"),
      );
      const body: unknown = await response.json().catch(() => null);
      if (response.ok) return;
      // A response that names no problem comes from a crash, a gateway or a busy server.
      const problem = refusalSchema.safeParse(body).data?.problem ?? "serverError";
      throw new Problem(problem, { cause: new Error(`HTTP ${response.status}`) });
    });
  }

  return {
    async put(file, key) {
      await send("upload", key, { method: "PUT", body: file });
      return key;
    },
    urlFor: (storageKey, size = "large") => `${urlOf(storageKey)}?size=${size}`,
    remove: (storageKey) => send("call", storageKey, { method: "DELETE" }),
  };
}
