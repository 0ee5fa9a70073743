import { campSchema, normalizeName, storedFacility, type Camp } from "@mashta/domain";
import { withHiddenBy } from "../collections";
import { rewriteEach } from "./rewriteEach";

/** Adds revisions, `hiddenBy` and `listedAt`, and renews the normalized names and facility keys. */
export function migrateCamps() {
  return rewriteEach("camps", { schema: campSchema, upgrade });
}

function upgrade(camp: Camp): Camp {
  return {
    ...withHiddenBy(camp),
    nameNormalized: normalizeName(camp.name),
    facilities: [...new Set(camp.facilities.map(storedFacility))],
    listedAt: camp.listedAt ?? (camp.status === "published" ? camp.createdAt : null),
    // Details cached by version 1.0 default to 0, so start at 1 to make the card count as newer.
    changeCount: Math.max(camp.changeCount, 1),
  };
}
