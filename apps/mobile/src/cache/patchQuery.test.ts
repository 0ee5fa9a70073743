import { pagesWith, patchQuery, replaceQuery } from "./patchQuery";
import { createQueryClient } from "./queryClient";

const item = (createdAt: number) => ({ id: `at${createdAt}`, createdAt });
const datesOn = ({ pages }) => pages.map(({ items }) => items.map(({ createdAt }) => createdAt));
const TWO_PAGES = {
  pages: [
    { items: [item(90), item(70)], next: item(70) },
    { items: [item(50), item(30)], next: item(30) },
  ],
  pageParams: [],
};

test.each([
  [
    "a new item comes first",
    99,
    [
      [99, 90, 70],
      [50, 30],
    ],
  ],
  [
    "an older item goes where its date belongs",
    40,
    [
      [90, 70],
      [50, 40, 30],
    ],
  ],
  [
    "a changed item keeps its place",
    70,
    [
      [90, 70],
      [50, 30],
    ],
  ],
  [
    "an item of a page that is not loaded is left out",
    10,
    [
      [90, 70],
      [50, 30],
    ],
  ],
])("%s", (_, createdAt, dates) => {
  expect(datesOn(pagesWith(TWO_PAGES, item(createdAt)))).toEqual(dates);
});

test("a patch leaves the data as old as it was", () => {
  const client = createQueryClient();
  client.setQueryData(["count"], 1, { updatedAt: 1_000 });

  patchQuery(client, ["count"], (count) => count + 1);

  expect(client.getQueryState(["count"])).toMatchObject({ data: 2, dataUpdatedAt: 1_000 });
});

test("a read that began before a write does not undo it", async () => {
  const client = createQueryClient();
  const slowRead = client.query({ queryKey: ["name"], queryFn: async () => "before" });

  replaceQuery(client, ["name"], "after");

  await Promise.allSettled([slowRead]);
  expect(client.getQueryData(["name"])).toBe("after");
});
