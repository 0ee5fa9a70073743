import { cardOf, directoryPageOf } from "@mashta/domain";
import { wholeDatabase } from "./database";

/** Works every derived value out again from the stored documents, without the backend's code. */
export async function expectConsistentDatabase() {
  const database = await wholeDatabase();
  const all = (collection: string) =>
    Object.entries(database)
      .filter(([path]) => path.split("/").at(-2) === collection)
      .map(([, document]) => document);

  for (const camp of all("camps")) {
    const its = (collection: string) => all(collection).filter(({ campId }) => campId === camp.id);
    const page = database[`directory/${directoryPageOf(camp.campNumber)}`];
    expect(camp).toMatchObject(ratingOf(its("reviews")));
    expect(camp.photoKeys).toEqual(shownKeysOf(its("photos")));
    expect(page?.cards[camp.id] ?? null).toEqual(cardOf(camp));
  }
  for (const { id, suspended, hiddenCampIds } of all("users")) {
    const ownCamps = all("camps").filter(({ ownerId }) => ownerId === id);
    const ownReviews = all("reviews").filter(({ authorId }) => authorId === id);
    expect(ownCamps).toHaveLength(database[`counters/campsOf-${id}`]?.value ?? 0);
    for (const camp of ownCamps) {
      expect(hiddenCampIds.includes(camp.id)).toBe(camp.hiddenBy === "supervisor");
    }
    for (const { status, hiddenBy } of [...ownCamps, ...ownReviews]) {
      expect(status === "hidden").toBe(hiddenBy !== null);
      if (suspended) expect(["draft", "hidden"]).toContain(status);
      else expect(hiddenBy).not.toBe("suspension");
    }
  }

  const openReports = all("reports").filter(({ open }) => open);
  const isReported = (kind: string, id: string) =>
    openReports.some(({ targetKind, targetId }) => targetKind === kind && targetId === id);
  for (const { id, reported } of all("camps")) expect(reported).toBe(isReported("camp", id));
  for (const { id, reported, reply, replyReported } of all("reviews")) {
    expect(reported).toBe(isReported("review", id));
    expect(replyReported).toBe(reply !== null && isReported("reply", id));
  }

  const { versions = {} } = database["directoryIndex/pages"] ?? {};
  expect(Object.values(versions)).toEqual(all("directory").map(({ version }) => version));

  const orphans = Object.entries(database).filter(([path, document]) =>
    pathsNeededBy(path, document).some((needed) => !database[needed]),
  );
  expect(orphans.map(([path]) => path)).toEqual([]);
}

function ratingOf(reviews) {
  const stars = reviews.filter(({ status }) => status === "visible").map((review) => review.stars);
  return {
    ratingSum: stars.reduce((sum, given) => sum + given, 0),
    ratingCount: stars.length,
    starCounts: [1, 2, 3, 4, 5].map((star) => stars.filter((given) => given === star).length),
  };
}

function shownKeysOf(photos) {
  return photos
    .filter((photo) => photo.uploadState === "uploaded")
    .sort((a, b) => a.order - b.order)
    .map((photo) => photo.storageKey);
}

function pathsNeededBy(path: string, document): string[] {
  const [collection, id] = path.split("/");
  const { campId, photoId, targetKind, targetId, cards = {} } = document;
  const uid =
    document.ownerId ?? document.authorId ?? document.reporterId ?? document.targetOwnerId;
  return [
    `${collection}/${id}`,
    uid && `users/${uid}`,
    campId && collection !== "decisions" && `camps/${campId}`,
    campId && photoId && `camps/${campId}/photos/${photoId}`,
    // A report about a review or its reply lasts as long as the review's author.
    collection === "reports" && targetKind !== "camp" && `users/${targetId.split("_")[1]}`,
    document.uploadState === "uploaded" && `media/${document.storageKey}/sizes/large`,
    ...Object.keys(cards).map((cardId) => `camps/${cardId}`),
  ].filter(Boolean);
}
