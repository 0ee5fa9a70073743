import type { QueryClient } from "@tanstack/react-query";
import type { Services } from "../services/services";
import type { Stores } from "../stores/stores";
import { expireCampDetails } from "./campDetails";
import { cardsOf, openDirectory, type Directory } from "./directory";
import { createDirectoryRefresher, type DirectoryRefresher } from "./directoryRefresh";
import { prefetchCamp } from "./prefetchCamp";
import { removePrivateQueries } from "./privateQueries";
import { createQueryClient } from "./queryClient";
import { keys } from "./queryKeys";
import { persistQueries } from "./queryPersistence";

/** The phone's copies of what is on the server. Whatever is lost from them is fetched again. */
export type PhoneCache = {
  directory: Directory;
  refresher: DirectoryRefresher;
  queryClient: QueryClient;
};

export async function openPhoneCache(
  services: Services,
  { savedCamps, session }: Stores,
): Promise<PhoneCache> {
  const queryClient = createQueryClient();
  const [directory] = await Promise.all([openDirectory(), persistQueries(queryClient)]);
  const refresher = createDirectoryRefresher(services.firebase, directory, afterRefresh);

  function afterRefresh() {
    expireCampDetails(queryClient, directory, savedCamps.everyonesIds());
    const savedCards = cardsOf(directory.store.getState(), savedCamps.of(session.getState().uid));
    savedCamps.updateNames(savedCards);
    for (const card of savedCards) prefetchCamp(services, queryClient, card);
  }

  session.subscribe((now, before) => {
    if (now.uid !== before.uid) removePrivateQueries(queryClient);
    // A deleted account's camps and reviews have gone from the server with it.
    if (now.endedBy === "deletion") {
      queryClient.removeQueries({ type: "inactive" });
      void refresher.refresh();
    }
  });

  // An upgrade with no signal must keep the saved camps' phone numbers.
  for (const { camp, fetchedAt } of savedCamps.version1Camps) {
    if (camp) queryClient.setQueryData(keys.camp(camp.id), camp, { updatedAt: fetchedAt });
  }
  return { directory, refresher, queryClient };
}
