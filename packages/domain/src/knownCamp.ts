import type { Camp } from "./camp";
import type { Card } from "./card";
import { isFacilityKey } from "./facilities";

/** What the phone knows of a camp: the fields of its card, and `details` once they have loaded. */
export type KnownCamp = Pick<Camp, (keyof Camp & keyof Card) | "status" | "photoKeys"> & {
  details: Camp | undefined;
};

/** Combines a card with the camp's details. Whichever is newer wins. */
export function knownCamp(
  card: Card | undefined,
  details: Camp | undefined,
): KnownCamp | undefined {
  if (!card || (details && details.changeCount >= card.changeCount)) {
    return details && { ...details, details };
  }
  // A card has only the built-in facilities and the first photo.
  const customFacilities = details?.facilities.filter((name) => !isFacilityKey(name)) ?? [];
  const otherPhotoKeys = details?.photoKeys.filter((key) => key !== card.coverKey) ?? [];
  return {
    ...card,
    status: "published",
    facilities: [...card.facilities, ...customFacilities],
    photoKeys: card.coverKey ? [card.coverKey, ...otherPhotoKeys] : [],
    details,
  };
}
