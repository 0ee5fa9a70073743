import type { Spot } from "@mashta/domain";

export type Geocoder = {
  /** Address text for a spot. Rejects when none can be found. */
  addressOf(spot: Spot): Promise<string>;
};
