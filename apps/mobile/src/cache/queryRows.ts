import { campSchema, reviewSchema } from "@mashta/domain";
import { hashKey, partialMatchKey, type QueryClient, type QueryKey } from "@tanstack/react-query";
import { z } from "zod";
import { keys } from "./queryKeys";
import { cacheRows } from "./rows";

/** The queries that together would outgrow one row, with the schema that checks each. */
const QUERIES_WITH_OWN_ROW = [
  { keyStart: keys.allCamps, schema: campSchema },
  // Only the newest reviews are a plain array. The paged list under the same prefix is not stored.
  { keyStart: keys.allReviews, schema: z.array(reviewSchema) },
  { keyStart: keys.allOwnCamps, schema: z.array(campSchema) },
];

function schemaOf(queryKey: QueryKey): z.ZodType | undefined {
  return QUERIES_WITH_OWN_ROW.find(({ keyStart }) => partialMatchKey(queryKey, keyStart))?.schema;
}

export function hasOwnRow(queryKey: QueryKey): boolean {
  return schemaOf(queryKey) !== undefined;
}

const rowSchema = z.object({
  queryKey: z.array(z.unknown()).readonly(),
  data: z.unknown(),
  updatedAt: z.number(),
});

/** Restores the queries that have a row each, and from then on keeps their rows up to date. */
export async function persistQueryRows(queryClient: QueryClient) {
  const rows = cacheRows("mashta.query.", rowSchema);

  for (const row of await Promise.all((await rows.names()).map(rows.read))) {
    if (!row) continue;
    const data = schemaOf(row.queryKey)?.safeParse(row.data).data;
    if (data) queryClient.setQueryData(row.queryKey, data, { updatedAt: row.updatedAt });
    else void rows.remove(hashKey(row.queryKey));
  }

  queryClient.getQueryCache().subscribe((event) => {
    const { queryHash, state } = event.query;
    const queryKey = event.query.queryKey as QueryKey;
    const schema = schemaOf(queryKey);
    if (!schema) return;

    if (event.type === "removed") void rows.remove(queryHash);
    if (event.type === "updated" && event.action.type === "success") {
      const { data } = schema.safeParse(state.data);
      if (data) void rows.write(queryHash, { queryKey, data, updatedAt: state.dataUpdatedAt });
      else void rows.remove(queryHash);
    }
  });
}
