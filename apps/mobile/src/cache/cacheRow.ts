import { cardSchema, type Card } from "@mashta/domain";
import type { PersistedClient } from "@tanstack/react-query-persist-client";
import memoize from "lodash/memoize";
import { PRIVATE, type Directory } from "./queryKeys";

/** Android cannot read back a row of 2 MB. */
export const ROW_MAX_BYTES = 1_800_000;
/** The rest is for the camps opened last. */
const CARDS_MAX_BYTES = 1_100_000;
const ENVELOPE_BYTES = 1_000;

type KeptQuery = PersistedClient["clientState"]["queries"][number];

const CARD_FIELDS = cardSchema.keyof().options;

/** Cards are kept as lists of values: their field names would be a third of the row. */
type Row = {
  stamp: Omit<PersistedClient, "clientState">;
  queries: KeptQuery[];
  cards: unknown[][];
};

const packCard = (card: Card) => CARD_FIELDS.map((field) => card[field]);

function unpackCard(values: unknown[]): Card {
  const card: Record<string, unknown> = {};
  CARD_FIELDS.forEach((field, index) => (card[field] = values[index]));
  return card as Card;
}

const isDirectory = (query: KeptQuery) => query.queryKey[0] === "directory";
const isAccount = ({ queryKey }: KeptQuery) => queryKey[0] === PRIVATE && queryKey[1] === "account";
const directoryIn = (query: KeptQuery) => query.state.data as Directory;

const withData = (query: KeptQuery, data: unknown): KeptQuery => ({
  ...query,
  state: { ...query.state, data },
});

/** The next start shows the data as loaded, whatever its last refresh did, and reads it again. */
function asLoaded(query: KeptQuery): KeptQuery {
  const loaded = {
    status: "success",
    error: null,
    fetchFailureReason: null,
    errorUpdatedAt: 0,
  } as const;
  return { ...query, state: { ...query.state, ...loaded, isInvalidated: true } };
}

function withFirstPageOnly(query: KeptQuery): KeptQuery {
  const { data } = query.state;
  const isPaged = data instanceof Object && "pages" in data && Array.isArray(data.pages);
  if (!isPaged) return query;
  return withData(query, { pages: (data.pages as unknown[]).slice(0, 1), pageParams: [null] });
}

const encoder = new TextEncoder();
/** With the comma that follows it. */
const bytesInRow = (json: string) => encoder.encode(json).length + 1;

// The row is written after every change to the cache, and few of those change the list.
const newestCardsThatFit = memoize((cards: Card[]) => {
  const kept: string[] = [];
  let bytes = 0;
  for (const card of [...cards].sort((a, b) => b.campNumber - a.campNumber)) {
    const json = JSON.stringify(packCard(card));
    const size = bytesInRow(json);
    if (bytes + size > CARDS_MAX_BYTES) break;
    kept.push(json);
    bytes += size;
  }
  return { json: `[${kept.join()}]`, bytes, areAll: kept.length === cards.length };
});
newestCardsThatFit.cache = new WeakMap();

/** As JSON. The list and the account come first, then whatever was loaded last. */
function queriesThatFit(queries: KeptQuery[], room: number): string {
  const rank = (query: KeptQuery) =>
    isDirectory(query) || isAccount(query) ? Number.MAX_SAFE_INTEGER : query.state.dataUpdatedAt;
  const kept: string[] = [];
  let bytes = 0;
  for (const query of [...queries].sort((a, b) => rank(b) - rank(a))) {
    const json = JSON.stringify(query);
    const size = bytesInRow(json);
    if (bytes + size > room) continue;
    kept.push(json);
    bytes += size;
  }
  return `[${kept.join()}]`;
}

/** Writes as much of the query cache as one storage row can hold. */
export function toRow({ clientState, ...stamp }: PersistedClient): string {
  const queries = clientState.queries.map(asLoaded).map(withFirstPageOnly);
  const [directory = { cards: [], isPartial: false }] = queries
    .filter(isDirectory)
    .map(directoryIn);
  const cards = newestCardsThatFit(directory.cards);
  const isPartial = directory.isPartial || !cards.areAll;

  const kept = queriesThatFit(
    queries.map((query) =>
      isDirectory(query) ? withData(query, { cards: [], isPartial }) : query,
    ),
    ROW_MAX_BYTES - ENVELOPE_BYTES - cards.bytes,
  );
  return `{"stamp":${JSON.stringify(stamp)},"queries":${kept},"cards":${cards.json}}`;
}

/** Throws on a damaged row, which the persister then throws away. */
export function fromRow(text: string): PersistedClient {
  // Only `toRow` writes this row, and checking 2,000 cards would hold up every start.
  const { stamp, queries, cards } = JSON.parse(text) as Row;
  const directory = queries.find(isDirectory);
  if (directory) directoryIn(directory).cards = cards.map(unpackCard);
  return { ...stamp, clientState: { mutations: [], queries } };
}
