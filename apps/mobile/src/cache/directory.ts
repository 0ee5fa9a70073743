import { cardSchema, directoryPageOf, type Card } from "@mashta/domain";
import { z } from "zod";
import { createStore } from "zustand";
import { cacheRows } from "./rows";

type Page = {
  cards: Card[];
  /** Null when the cards differ from those that the server sent, so they are fetched again. */
  version: string | null;
  /** False while it holds only the cards of camps that were opened or saved on this phone. */
  isFetched: boolean;
};

const CARD_FIELDS = cardSchema.keyof().options.join();

/** Its cards were checked as they arrived, and checking them again would slow every start. */
const currentPageSchema = z.object({
  fields: z.literal(CARD_FIELDS),
  version: z.string().nullable(),
  isFetched: z.boolean(),
  cards: z.custom<Card[]>(Array.isArray),
});

/** Stored by a release whose cards had other fields. It serves until it is fetched again. */
const earlierPageSchema = z
  .object({ cards: z.array(cardSchema), isFetched: z.boolean() })
  .transform((page) => ({ ...page, fields: CARD_FIELDS, version: null }));

const indexSchema = z.object({
  pageIds: z.array(z.string()),
  /** When the phone last had every page at its current version, or 0. */
  updatedAt: z.number(),
});
type Index = z.infer<typeof indexSchema>;

/** The index is undefined until the server has been reached once. */
type DirectoryState = { index: Index | undefined; pages: Record<string, Page> };

/** Whether the phone has every page. Only then does a missing card mean an unlisted camp. */
export function isComplete({ index, pages }: DirectoryState): boolean {
  return index !== undefined && index.pageIds.every((pageId) => pages[pageId]?.isFetched);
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

/** The cards of those of these camps that are listed. */
export function cardsOf({ pages }: DirectoryState, camps: { id: string }[]): Card[] {
  const ids = new Set(camps.map(({ id }) => id));
  return allCards(pages).filter(({ id }) => ids.has(id));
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

  function setPage(pageId: string, page: Page) {
    store.setState(({ pages }) => ({ pages: { ...pages, [pageId]: page } }));
    return pageRows.write(pageId, { ...page, fields: CARD_FIELDS });
  }

  function changeCards(campNumber: number, change: (cards: Card[]) => Card[]) {
    const pageId = String(directoryPageOf(campNumber));
    const { cards, isFetched } = store.getState().pages[pageId] ?? { cards: [], isFetched: false };
    void setPage(pageId, { cards: change(cards), version: null, isFetched });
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
      if (!stored) return;
      changeCards(stored.campNumber, (cards) => cards.filter((other) => other !== stored));
    },
  };
}
