import { cardSchema, directoryPageOf, type Card } from "@mashta/domain";
import { z } from "zod";
import { createStore } from "zustand";
import type { DirectoryPage } from "../api/directoryApi";
import { cacheRows } from "./rows";

/** Matches no version on the server, so the next refresh downloads a page marked with it. */
const OUTDATED = "outdated";

const CARD_FIELDS = cardSchema.keyof().options.join();

/** Its cards were checked as they arrived, and checking them again would slow every start. */
const currentPageSchema = z.object({
  fields: z.literal(CARD_FIELDS),
  version: z.string(),
  cards: z.custom<Card[]>(Array.isArray),
});

/** Stored by a release whose cards had other fields. It serves until it is fetched again. */
const earlierPageSchema = z
  .object({ cards: z.array(cardSchema) })
  .transform(({ cards }) => ({ fields: CARD_FIELDS, version: OUTDATED, cards }));

const indexSchema = z.object({
  pageIds: z.array(z.string()),
  /** When the phone last had every page at its current version, or 0. */
  updatedAt: z.number(),
});
type Index = z.infer<typeof indexSchema>;

/** The index is undefined until the server has been reached once. */
type DirectoryState = { index: Index | undefined; pages: Record<string, DirectoryPage> };

/** Whether the phone has every page. Only then does a missing card mean an unlisted camp. */
export function isComplete({ index, pages }: DirectoryState): boolean {
  return index !== undefined && index.pageIds.every((pageId) => pages[pageId]?.version);
}

export function findCard({ pages }: DirectoryState, campId: string): Card | undefined {
  for (const { cards } of Object.values(pages)) {
    const card = cards.find(({ id }) => id === campId);
    if (card) return card;
  }
  return undefined;
}

export function allCards(pages: DirectoryState["pages"]): Card[] {
  return Object.values(pages).flatMap((page) => page.cards);
}

export type Directory = Awaited<ReturnType<typeof openDirectory>>;

/** The phone's copy of the directory: a card for every published camp, in one row per page. */
export async function openDirectory() {
  const indexRows = cacheRows("mashta.directory.", indexSchema);
  const pageRows = cacheRows("mashta.directoryPage.", currentPageSchema.or(earlierPageSchema));

  const restored: DirectoryState = { index: await indexRows.read("index"), pages: {} };
  for (const pageId of await pageRows.names()) {
    const page = await pageRows.read(pageId);
    if (page) restored.pages[pageId] = page;
  }
  const store = createStore<DirectoryState>(() => restored);

  function setPage(pageId: string, page: DirectoryPage) {
    store.setState(({ pages }) => ({ pages: { ...pages, [pageId]: page } }));
    return pageRows.write(pageId, { ...page, fields: CARD_FIELDS });
  }

  function changeCards(campNumber: number, change: (cards: Card[]) => Card[]) {
    const pageId = String(directoryPageOf(campNumber));
    const page = store.getState().pages[pageId];
    // A page that was never fetched has no version, and still counts as missing.
    const version = page?.version ? OUTDATED : "";
    void setPage(pageId, { version, cards: change(page?.cards ?? []) });
  }

  return {
    store,
    setPage,

    setIndex(index: Index) {
      store.setState({ index });
      return indexRows.write("index", index);
    },

    removePage(pageId: string) {
      const { [pageId]: removed, ...pages } = store.getState().pages;
      store.setState({ pages });
      return pageRows.remove(pageId);
    },

    /** Does nothing if the phone's card is at least as new. */
    setCard(card: Card) {
      const stored = findCard(store.getState(), card.id);
      if (stored && stored.changeCount >= card.changeCount) return;
      changeCards(card.campNumber, (cards) => [...cards.filter((other) => other !== stored), card]);
    },

    removeCard(campId: string) {
      const stored = findCard(store.getState(), campId);
      if (stored)
        changeCards(stored.campNumber, (cards) => cards.filter((other) => other !== stored));
    },
  };
}
