import type { Camp, CampPhoto } from "@mashta/domain";
import { showChangedCamp } from "../cache/campUpdates";
import { replaceQuery } from "../cache/patchQuery";
import type { PhoneCache } from "../cache/phoneCache";
import { keys } from "../cache/queryKeys";

/** Shows the response to a change of a camp's photos, unless a newer one came first. */
export function showChangedPhotos(
  cache: PhoneCache,
  { camp, photos }: { camp: Camp; photos: CampPhoto[] },
) {
  const { queryClient } = cache;
  const queryKey = keys.campPhotos(camp.id);
  const shown = queryClient.getQueryData(keys.camp(camp.id));

  if (shown && shown.changeCount > camp.changeCount) {
    void queryClient.invalidateQueries({ queryKey });
  } else {
    replaceQuery(queryClient, queryKey, photos);
    showChangedCamp(cache, camp);
  }
}
