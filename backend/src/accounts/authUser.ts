import type { UserIdentifier, UserRecord } from "firebase-admin/auth";
import { auth } from "../firebase";

export async function findAuthUser(identifier: UserIdentifier): Promise<UserRecord | undefined> {
  return (await auth.getUsers([identifier])).users[0];
}

export async function listSignInIds(): Promise<Set<string>> {
  const ids = new Set<string>();
  let pageToken: string | undefined;
  do {
    const page = await auth.listUsers(undefined, pageToken);
    for (const { uid } of page.users) ids.add(uid);
    pageToken = page.pageToken;
  } while (pageToken);
  return ids;
}
