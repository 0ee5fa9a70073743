import { buffer } from "node:stream/consumers";
import { idSchema, photoSizeSchema, Problem } from "@mashta/domain";
import { FirebaseAuthError } from "firebase-admin/auth";
import type { HttpsFunction, Request } from "firebase-functions/https";
import { auth } from "../firebase";
import { refusalOf } from "../refusal";
import { readPicture } from "./downloads";
import { cancelUpload, storeUpload } from "./uploads";

type Response = Parameters<HttpsFunction>[1];

// A key's picture never changes. It is private because its camp may be hidden later.
const CACHE_FOR_A_YEAR = "private, max-age=31536000, immutable";

export async function handleMediaRequest(request: Request, response: Response): Promise<void> {
  response.set({ "X-Content-Type-Options": "nosniff", "Cache-Control": "no-store" });
  try {
    await respond(request, response);
  } catch (error) {
    if (!(error instanceof Problem)) throw error;
    const refusal = refusalOf(error);
    response.status(refusal.httpErrorCode.status).json(refusal.details);
  }
}

async function respond(request: Request, response: Response): Promise<Response> {
  switch (request.method) {
    case "GET":
    case "HEAD": {
      const bytes = await readPicture(keyOf(request), sizeOf(request), () => uidOf(request));
      return response.set("Cache-Control", CACHE_FOR_A_YEAR).type("image/webp").send(bytes);
    }
    case "PUT":
      await storeUpload(await signedInUidOf(request), keyOf(request), await fileOf(request));
      return response.json({});
    case "DELETE":
      await cancelUpload(await signedInUidOf(request), keyOf(request));
      return response.json({});
    default:
      response.set("Allow", "GET, HEAD, PUT, DELETE");
      return response.status(405).json({ problem: "notAllowed" });
  }
}

function keyOf(request: Request): string {
  const key = idSchema.safeParse(request.path.slice(1));
  if (!key.success) throw new Problem("photoGone");
  return key.data;
}

function sizeOf(request: Request) {
  const size = photoSizeSchema.default("large").safeParse(request.query.size);
  if (!size.success) throw new Problem("invalidInput");
  return size.data;
}

async function fileOf(request: Request): Promise<Buffer> {
  // Cloud Functions reads a body into `rawBody` only if it came with a Content-Type.
  return request.rawBody ?? (await buffer(request));
}

async function uidOf(request: Request): Promise<string | null> {
  const token = request.get("Authorization")?.match(/^Bearer (.+)$/i)?.[1];
  if (!token) return null;
  try {
    return (await auth.verifyIdToken(token)).uid;
  } catch (cause) {
    throw cause instanceof FirebaseAuthError ? new Problem("signInRequired", { cause }) : cause;
  }
}

async function signedInUidOf(request: Request): Promise<string> {
  const uid = await uidOf(request);
  if (uid === null) throw new Problem("signInRequired");
  return uid;
}
