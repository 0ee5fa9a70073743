import { cardSchema, type Card } from "@mashta/domain";
import type { PersistedClient } from "@tanstack/react-query-persist-client";
import { PRIVATE, type Directory } from "./queryKeys";

/** Android cannot read back a row of 2 MB. */
export const ROW_MAX_BYTES = 1_800_000;
/** The rest is for the camps opened last. */
const CARDS_MAX_BYTES = 1_100_000;
const ENVELOPE_BYTES = 1_000;

type KeptQuery = PersistedClient["clientState"]["queries"][number];

const CARD_FIELDS = cardSchema.keyof().options;

/** Cards are kept as lists of values: their field names would be a third of the row. */
type Row = { client: PersistedClient; cards: unknown[][] };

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
const bytesInRow = (value: unknown) => encoder.encode(`${JSON.stringify(value)},`).length;

function newestCardsThatFit(cards: Card[]) {
  const packed: unknown[][] = [];
  let bytes = 0;
  for (const card of [...cards].sort((a, b) => b.campNumber - a.campNumber)) {
    const values = packCard(card);
    const size = bytesInRow(values);
    if (bytes + size > CARDS_MAX_BYTES) break;
    packed.push(values);
    bytes += size;
  }
  return { packed, bytes };
}

/** The list and the account come first, then whatever was loaded last. */
function queriesThatFit(queries: KeptQuery[], room: number): KeptQuery[] {
  const rank = (query: KeptQuery) =>
    isDirectory(query) || isAccount(query) ? Number.MAX_SAFE_INTEGER : query.state.dataUpdatedAt;
  const kept: KeptQuery[] = [];
  let bytes = 0;
  for (const query of [...queries].sort((a, b) => rank(b) - rank(a))) {
    const size = bytesInRow(query);
    if (bytes + size > room) continue;
    kept.push(query);
    bytes += size;
  }
  return kept;
}

/** Writes as much of the query cache as one storage row can hold. */
export function toRow(client: PersistedClient): string {
  const queries = client.clientState.queries.map(asLoaded).map(withFirstPageOnly);
  const [directory = { cards: [], isPartial: false }] = queries
    .filter(isDirectory)
    .map(directoryIn);
  const cards = newestCardsThatFit(directory.cards);
  const isPartial = directory.isPartial || cards.packed.length < directory.cards.length;

  const kept = queriesThatFit(
    queries.map((query) =>
      isDirectory(query) ? withData(query, { cards: [], isPartial }) : query,
    ),
    ROW_MAX_BYTES - ENVELOPE_BYTES - cards.bytes,
  );
  const row: Row = {
    client: { ...client, clientState: { mutations: [], queries: kept } },
    cards: cards.packed,
  };
  return JSON.stringify(row);
}

/** Throws on a damaged row, which the persister then throws away. */
export function fromRow(text: string): PersistedClient {
  // Only `toRow` writes this row, and checking 2,000 cards would hold up every start.
  const { client, cards } = JSON.parse(text) as Row;
  const directory = client.clientState.queries.find(isDirectory);
  if (directory) directoryIn(directory).cards = cards.map(unpackCard);
  return client;
}
