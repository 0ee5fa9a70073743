import {
  campSchema,
  reportSchema,
  reviewSchema,
  suspensionSchema,
  targetRefOf,
  type CallInput,
  type Camp,
  type Report,
  type Review,
  type Target,
  type TargetRef,
} from "@mashta/domain";
import { collection, orderBy, query, where } from "firebase/firestore/lite";
import chunk from "lodash/chunk";
import type { FirebaseHandles } from "../services/firebase";
import { request } from "../services/network";
import { call } from "./call";
import { readAll, readCount, readPage, type Cursor, type Page } from "./documents";

const ACCOUNTS_PER_CALL = 50;

export const REPORTED_QUEUES = ["reportedCamps", "reportedReviews", "reportedReplies"] as const;
export const HIDDEN_QUEUES = ["hiddenCamps", "hiddenReviews"] as const;
export const ALL_QUEUES = [
  ...REPORTED_QUEUES,
  ...HIDDEN_QUEUES,
  "waitingCamps",
  "suspensions",
] as const;

/** One of Moderation's lists. */
export type Queue = (typeof ALL_QUEUES)[number];
export type TargetQueue = Exclude<Queue, "suspensions">;

/** A queue holds the documents of one collection that have these values. */
const QUEUES = {
  reportedCamps: { path: "camps", values: { reported: true, status: "published" } },
  reportedReviews: { path: "reviews", values: { reported: true, status: "visible" } },
  reportedReplies: { path: "reviews", values: { replyReported: true } },
  waitingCamps: { path: "camps", values: { status: "hidden", hiddenBy: "hold" } },
  hiddenCamps: { path: "camps", values: { status: "hidden", hiddenBy: "supervisor" } },
  hiddenReviews: { path: "reviews", values: { hiddenBy: "supervisor" } },
  suspensions: { path: "suspensions", values: {} },
};

const REPORTED_KINDS: Partial<Record<Queue, TargetRef["targetKind"]>> = {
  reportedCamps: "camp",
  reportedReviews: "review",
  reportedReplies: "reply",
};

/** A camp or review in one of the queues, with the open reports that put it there. */
export type QueueItem = { id: string; target: Target; reports: Report[] };

function documentsIn({ db }: FirebaseHandles, queue: Queue) {
  const { path, values } = QUEUES[queue];
  const conditions = Object.entries(values).map(([field, value]) => where(field, "==", value));
  return query(collection(db, path), ...conditions);
}

export function countQueue(firebase: FirebaseHandles, queue: Queue) {
  return readCount(documentsIn(firebase, queue));
}

export async function fetchQueue(
  firebase: FirebaseHandles,
  queue: TargetQueue,
  after: Cursor | null,
): Promise<Page<QueueItem>> {
  const schema = QUEUES[queue].path === "camps" ? campSchema : reviewSchema;
  const page = await readPage<Target>(documentsIn(firebase, queue), schema, after);
  const reports = await readOpenReports(firebase, queue, page.items);
  const items = page.items.map((target) => ({
    id: target.id,
    target,
    reports: reports.filter((report) => report.targetId === target.id),
  }));
  return { ...page, items };
}

/** One request serves a whole page, which is smaller than the 30 values that "in" allows. */
async function readOpenReports({ db }: FirebaseHandles, queue: Queue, targets: Target[]) {
  const targetKind = REPORTED_KINDS[queue];
  const targetIds = targets.map((target) => target.id);
  if (!targetKind || targetIds.length === 0) return [];

  const open = query(
    collection(db, "reports"),
    where("targetId", "in", targetIds),
    where("targetKind", "==", targetKind),
    where("open", "==", true),
    orderBy("createdAt", "desc"),
  );
  return readAll(open, reportSchema);
}

export function fetchSuspensions(firebase: FirebaseHandles, after: Cursor | null) {
  return readPage(documentsIn(firebase, "suspensions"), suspensionSchema, after);
}

export function countSuspensionsWithPhone({ db }: FirebaseHandles, phone: string) {
  return readCount(query(collection(db, "suspensions"), where("phones", "array-contains", phone)));
}

export async function describeAccounts(firebase: FirebaseHandles, userIds: string[]) {
  const calls = chunk(userIds, ACCOUNTS_PER_CALL).map((some) =>
    call(firebase, "describeAccounts", { userIds: some }),
  );
  return (await Promise.all(calls)).flat();
}

export function reportTarget(firebase: FirebaseHandles, target: TargetRef, reason: string) {
  return call(firebase, "reportTarget", { ...target, reason });
}

/** A reply is removed rather than hidden. */
export type HideableRef = Pick<CallInput<"hideTarget">, "targetKind" | "targetId">;

/** A decision names this count, so that the server can refuse it if it arrives after a later one. */
export function countDecisions({ db }: FirebaseHandles, targetId: string) {
  const decisions = query(collection(db, "decisions"), where("targetId", "==", targetId));
  return request("beforeWrite", () => readCount(decisions));
}

export async function hideTarget(firebase: FirebaseHandles, target: HideableRef, reason: string) {
  const decisionCount = await countDecisions(firebase, target.targetId);
  return call(firebase, "hideTarget", { ...target, reason, decisionCount });
}

export async function unhideTarget(firebase: FirebaseHandles, target: Target) {
  const { id, revision } = target;
  const decisionCount = await countDecisions(firebase, id);
  return call(firebase, "unhideTarget", { ...targetRefOf(target), revision, decisionCount });
}

export function removeReply(firebase: FirebaseHandles, review: Review) {
  return call(firebase, "removeReply", { reviewId: review.id, revision: review.replyRevision });
}

/** The server refuses this if there is a newer report than those in `seen`. */
export function dismissReports(firebase: FirebaseHandles, target: TargetRef, seen: Report[]) {
  const newestSeenAt = Math.max(0, ...seen.map((report) => report.createdAt));
  return call(firebase, "dismissReports", { ...target, newestSeenAt });
}

export function approveCamp(firebase: FirebaseHandles, { id, revision }: Camp) {
  return call(firebase, "approveCamp", { campId: id, revision });
}

export async function suspendAccount(firebase: FirebaseHandles, userId: string, reason: string) {
  const decisionCount = await countDecisions(firebase, userId);
  return call(firebase, "suspendAccount", { userId, reason, decisionCount });
}

export async function liftSuspension(firebase: FirebaseHandles, userId: string) {
  const decisionCount = await countDecisions(firebase, userId);
  return call(firebase, "liftSuspension", { userId, decisionCount });
}
