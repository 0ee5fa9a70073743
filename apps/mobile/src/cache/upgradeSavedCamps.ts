import { campSchema } from "@mashta/domain";
import type { QueryClient } from "@tanstack/react-query";
import { z } from "zod";
import type { PhotoFolder } from "../services/photoFolder";
import type { SavedCamp } from "../stores/savedCamps";
import { keys } from "./queryKeys";

const version1Schema = z.object({
  camps: z.array(
    z.object({
      card: z.object({ id: z.string(), name: z.string() }),
      camp: campSchema.nullable().catch(null),
      fetchedAt: z.number(),
      keptCoverKey: z.string().nullable(),
    }),
  ),
});

/**
 * Version 1 stored each saved camp in full, and its cover as a file. The details move to the query
 * cache, so that an upgrade with no signal keeps their phone numbers.
 */
export function upgradeSavedCamps(
  stored: unknown,
  queryClient: QueryClient,
  photoFolder: PhotoFolder,
): SavedCamp[] {
  const { camps } = version1Schema.parse(stored);
  for (const { camp, fetchedAt, keptCoverKey } of camps) {
    if (camp) queryClient.setQueryData(keys.camp(camp.id), camp, { updatedAt: fetchedAt });
    if (keptCoverKey) photoFolder.remove(`cover-${keptCoverKey}.webp`);
  }
  return camps.map(({ card }) => card);
}
