import { FACILITY_KEYS } from "@mashta/domain";
import { dehydrate, hydrate, QueryClient } from "@tanstack/react-query";
import { sampleCamp, sampleCard } from "../../../../packages/domain/testing/samples";
import { fromRow, ROW_MAX_BYTES, toRow } from "./cacheRow";
import { createQueryClient } from "./queryClient";
import { keys } from "./queryKeys";

const numbers = (count: number) => Array.from({ length: count }, (_, index) => index + 1);
const campId = (number: number) => String(number).padStart(41, "c");
const FIRST_PAGE = {
  next: null,
  items: numbers(20).map((number) => ({
    id: String(number).padStart(70, "r"),
    campId: campId(1),
    authorId: "a".repeat(28),
    authorName: "زائر المخيم",
    stars: 5,
    comment: "مكان نظيف ".repeat(20),
    reply: "حياكم الله في أي وقت",
    status: "visible",
    hiddenReason: null,
    reported: false,
    createdAt: 1_800_000_000_000,
    updatedAt: 1_800_000_000_000,
  })),
};

function cacheWith({ listed, opened }) {
  const client = createQueryClient();
  const cards = numbers(listed).map((campNumber) =>
    sampleCard({ id: campId(campNumber), campNumber, facilities: FACILITY_KEYS.slice(0, 16) }),
  );
  client.setQueryData(keys.directory, { cards, isPartial: false });
  for (const number of numbers(opened)) {
    const [id, at] = [campId(number), { updatedAt: number }];
    client.setQueryData(keys.camp(id), sampleCamp({ id, description: "وصف ".repeat(250) }), at);
    client.setQueryData(keys.reviews(id), { pages: [FIRST_PAGE, FIRST_PAGE], pageParams: [] }, at);
  }
  return client;
}

function rowOf(client: QueryClient) {
  return toRow({ buster: "", timestamp: 1, clientState: dehydrate(client) });
}

function afterRestart(client: QueryClient) {
  const restored = createQueryClient();
  hydrate(restored, fromRow(rowOf(client)).clientState);
  return restored;
}

test("the row holds 2,000 cards and 50 opened camps with their reviews", () => {
  const restored = afterRestart(cacheWith({ listed: 2_000, opened: 50 }));

  expect(restored.getQueryData(keys.directory).cards).toHaveLength(2_000);
  expect(restored.getQueriesData({ queryKey: ["camp"] })).toHaveLength(50);
  expect(restored.getQueriesData({ queryKey: ["reviews"] })).toHaveLength(50);
});

test("a card comes back as it was", () => {
  const client = cacheWith({ listed: 1, opened: 0 });

  expect(afterRestart(client).getQueryData(keys.directory)).toEqual(
    client.getQueryData(keys.directory),
  );
});

test("only the first page of reviews is kept", () => {
  const restored = afterRestart(cacheWith({ listed: 1, opened: 1 }));

  expect(restored.getQueryData(keys.reviews(campId(1))).pages).toEqual([FIRST_PAGE]);
});

describe("with more than fits", () => {
  const client = cacheWith({ listed: 6_000, opened: 200 });

  test("the row stays within what Android can read back", () => {
    expect(Buffer.byteLength(rowOf(client))).toBeLessThanOrEqual(ROW_MAX_BYTES);
  });

  test("the newest cards are kept, and the list is marked as partial", () => {
    const { cards, isPartial } = afterRestart(client).getQueryData(keys.directory);

    expect(cards.map((card) => card.campNumber)).toContain(6_000);
    expect(isPartial).toBe(true);
  });

  test("the camps opened last are kept", () => {
    const restored = afterRestart(client);

    expect(restored.getQueryData(keys.camp(campId(200)))).toBeDefined();
    expect(restored.getQueryData(keys.camp(campId(100)))).toBeUndefined();
  });
});
