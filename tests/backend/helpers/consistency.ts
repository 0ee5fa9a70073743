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
  for (const { id } of all("users")) {
    const ownCamps = all("camps").filter(({ ownerId }) => ownerId === id);
    expect(ownCamps).toHaveLength(database[`counters/campsOf-${id}`]?.value ?? 0);
  }
  for (const { id, reported } of [...all("camps"), ...all("reviews")]) {
    expect(reported).toBe(all("reports").some((report) => report.open && report.targetId === id));
  }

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
    campId && `camps/${campId}`,
    campId && photoId && `camps/${campId}/photos/${photoId}`,
    collection === "reports" && `${targetKind}s/${targetId}`,
    document.uploadState === "uploaded" && `media/${document.storageKey}/sizes/large`,
    ...Object.keys(cards).map((cardId) => `camps/${cardId}`),
  ].filter(Boolean);
}
