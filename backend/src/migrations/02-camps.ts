import { campSchema, normalizeName, storedFacility, type Camp } from "@mashta/domain";
import { withHiddenBy } from "../collections";
import { rewriteEach } from "./rewriteEach";

/** Adds revisions and `hiddenBy`, and renews the normalized names and facility keys. */
export function migrateCamps() {
  return rewriteEach("camps", { schema: campSchema, upgrade });
}

function upgrade(camp: Camp): Camp {
  return {
    ...withHiddenBy(camp),
    nameNormalized: normalizeName(camp.name),
    facilities: [...new Set(camp.facilities.map(storedFacility))],
    // Details that a phone stored before there were counts read as 0, and must lose to the card.
    changeCount: Math.max(camp.changeCount, 1),
  };
}
