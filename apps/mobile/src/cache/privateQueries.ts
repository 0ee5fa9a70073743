import type { QueryClient } from "@tanstack/react-query";
import { cachedCamps, queriesAbout } from "./campDetails";
import { keys, PRIVATE } from "./queryKeys";

/** Removes all that the next person on this phone may not read. */
export function removePrivateQueries(queryClient: QueryClient) {
  queryClient.removeQueries({ queryKey: [PRIVATE] });
  // A read that is still under way could bring a draft back.
  void queryClient.cancelQueries({ queryKey: keys.allCamps, type: "inactive" });
  // Drafts and hidden camps go too, and so do camps found gone, which the next account may see.
  for (const { campId, details } of cachedCamps(queryClient)) {
    if (details?.status !== "published") queryClient.removeQueries(queriesAbout(campId));
  }
}
