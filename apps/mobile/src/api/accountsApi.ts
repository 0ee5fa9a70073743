import { accountSchema, type NewAccount } from "@mashta/domain";
import { deleteField, doc, FieldPath } from "firebase/firestore/lite";
import type { FirebaseHandles } from "../services/firebase";
import { call } from "./call";
import { readOne, writeField } from "./documents";

const accountDoc = ({ db }: FirebaseHandles, uid: string) => doc(db, "users", uid);
const blockedEntry = (blockedId: string) => new FieldPath("blockedUsers", blockedId);

export function fetchAccount(firebase: FirebaseHandles, uid: string) {
  return readOne(accountDoc(firebase, uid), accountSchema);
}

export function createAccount(firebase: FirebaseHandles, account: NewAccount) {
  return call(firebase, "createAccount", account);
}

export function becomeManager(firebase: FirebaseHandles) {
  return call(firebase, "becomeManager", {});
}

export function deleteAccount(firebase: FirebaseHandles) {
  return call(firebase, "deleteAccount", {});
}

export function changeName(firebase: FirebaseHandles, uid: string, displayName: string) {
  return writeField(firebase, accountDoc(firebase, uid), "displayName", displayName);
}

export function blockUser(firebase: FirebaseHandles, uid: string, blockedId: string, name: string) {
  return writeField(firebase, accountDoc(firebase, uid), blockedEntry(blockedId), name);
}

export function unblockUser(firebase: FirebaseHandles, uid: string, blockedId: string) {
  return writeField(firebase, accountDoc(firebase, uid), blockedEntry(blockedId), deleteField());
}
