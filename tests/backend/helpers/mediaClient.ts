import { functionUrl } from "../../../dev/emulators/address";
import { emulatorAddress } from "../../helpers/emulators";

type Sender = { idToken?: string };

export async function askMedia(sender: Sender, method: string, path: string, body?: Blob | Buffer) {
  const response = await fetch(`${functionUrl(emulatorAddress(), "media")}/${path}`, {
    method,
    headers: sender.idToken ? { Authorization: `Bearer ${sender.idToken}` } : {},
    body,
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  const outcome = response.ok ? "accepted" : JSON.parse(bytes.toString()).problem;
  return { outcome, status: response.status, headers: Object.fromEntries(response.headers), bytes };
}

export function upload(sender: Sender, storageKey: string, file: Buffer) {
  const body = new Blob([file], { type: "application/octet-stream" });
  return askMedia(sender, "PUT", storageKey, body);
}

export function download(sender: Sender, storageKey: string, size?: string) {
  return askMedia(sender, "GET", size ? `${storageKey}?size=${size}` : storageKey);
}

export function cancelUpload(sender: Sender, storageKey: string) {
  return askMedia(sender, "DELETE", storageKey);
}
