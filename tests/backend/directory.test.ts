import {
  campIdFor,
  cardOf,
  CARDS_PER_DIRECTORY_PAGE,
  FACILITY_KEYS,
  LIMITS,
  normalizeName,
} from "@mashta/domain";
import { cardsById } from "../../backend/src/camps/directoryStore";
import { sampleCamp } from "../../packages/domain/testing/samples";
import { clearEmulators } from "../helpers/emulators";
import {
  complaintAbout,
  deleteCamp,
  draftCamp,
  editCamp,
  NAME_ONLY,
  publishedCamp,
  reviewBy,
  setPaused,
  uploadedPhoto,
} from "./helpers/content";
import { overwrite, stored, storedCamp, storedCard, storedIn } from "./helpers/database";
import { camper, manager } from "./helpers/people";

describe("a published camp", () => {
  let owner;
  let camp;

  beforeEach(async () => {
    await clearEmulators();
    owner = await manager();
    camp = await publishedCamp(owner);
  });

  const versions = async () => (await stored("directoryIndex/pages")).versions;

  const CHANGES = [
    ["edited", () => editCamp(owner, camp, { description: "New tents" })],
    ["confirmed", () => owner.direct.confirmCamp({ campId: camp.id })],
    ["reviewed", async () => reviewBy(await camper(), camp)],
    ["reported", async () => (await camper()).direct.reportTarget(complaintAbout(camp))],
    ["given a photo", () => uploadedPhoto(owner, camp)],
  ];
  const REMOVALS = [
    ["paused", () => setPaused(owner, camp, true)],
    ["deleted", () => deleteCamp(owner, camp)],
  ];

  test.each([...CHANGES, ...REMOVALS])(
    "that is %s gives its page a new version, which the index repeats",
    async (_, change) => {
      const before = await versions();

      await change();

      const { version } = await stored("directory/0");
      expect(version).not.toBe(before[0]);
      expect(await versions()).toEqual({ 0: version });
    },
  );

  test.each(CHANGES)("that is %s has a higher change count, on its card too", async (_, change) => {
    await change();

    const changed = await storedCamp(camp);
    expect(changed.changeCount).toBe(camp.changeCount + 1);
    expect(await storedCard(camp)).toEqual(cardOf(changed));
  });

  test("keeps its page's version while a draft is saved", async () => {
    const before = await versions();

    await editCamp(owner, await draftCamp(owner), NAME_ONLY);

    expect(await versions()).toEqual(before);
  });

  test("keeps its page's version when camp 201 starts the second page", async () => {
    const before = await versions();
    await overwrite("counters/campNumber", { value: 200 });

    const next = await publishedCamp(owner);

    const [, secondPage] = await storedIn("directory");
    expect(Object.keys(secondPage.cards)).toEqual([next.id]);
    expect(await versions()).toEqual({ ...before, 1: secondPage.version });
  });
});

describe("a page of the longest possible cards", () => {
  const ONE_MIB = 1024 * 1024;

  function longestCamp(character: string, index: number) {
    const ownerId = "u".repeat(28);
    // Different words, since search stores a repeated word only once.
    const longest = (start: string, length: number) => start + character.repeat(length - 1);
    return sampleCamp({
      id: campIdFor(ownerId, String(index).padStart(40, "0")),
      ownerId,
      name: longest("n", LIMITS.campNameMax),
      city: longest("c", LIMITS.cityMax),
      addressText: longest("d", LIMITS.addressMax),
      facilities: FACILITY_KEYS,
      photoKeys: ["k".repeat(64)],
    });
  }

  /** As Firestore counts it: https://firebase.google.com/docs/firestore/storage-size */
  function storedSize(value): number {
    if (typeof value === "string") return Buffer.byteLength(value) + 1;
    if (typeof value !== "object" || value === null) return 8;
    const parts = Array.isArray(value) ? value : Object.entries(value).flat();
    return parts.reduce((sum, part) => sum + storedSize(part), 32);
  }

  function mostExpandingCharacter() {
    const size = (character: string) => Buffer.byteLength(normalizeName(character));
    return Array.from({ length: 0x30000 }, (_, codePoint) => String.fromCodePoint(codePoint))
      .filter((character) => character.normalize("NFKD") !== character)
      .reduce((worst, character) => (size(character) > size(worst) ? character : worst));
  }

  test.each(["م", "ﷺ", "각", "𠮷", mostExpandingCharacter()])(
    "made of %s fits a document",
    (character) => {
      const camps = Array.from({ length: CARDS_PER_DIRECTORY_PAGE }, (_, index) =>
        longestCamp(character, index),
      );

      expect(storedSize({ version: "12345678", cards: cardsById(camps) })).toBeLessThan(ONE_MIB);
    },
  );
});
