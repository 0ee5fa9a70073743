import type { Camp } from "./camp";

export const REQUIREMENTS = ["name", "price", "phone", "city", "location"] as const;
export type Requirement = (typeof REQUIREMENTS)[number];

type RequiredFields = Pick<Camp, "name" | "priceSar" | "phone" | "city" | "lat" | "lng">;

export function missingToPublish(camp: RequiredFields): Requirement[] {
  const isMet: Record<Requirement, boolean> = {
    name: camp.name !== "",
    price: camp.priceSar !== null,
    phone: camp.phone !== "",
    city: camp.city !== "",
    location: camp.lat !== null && camp.lng !== null,
  };
  return REQUIREMENTS.filter((requirement) => !isMet[requirement]);
}

/** A camp's status always follows from its other fields. */
export function statusOf(
  camp: RequiredFields & Pick<Camp, "hiddenBy" | "paused" | "deleting">,
): Camp["status"] {
  if (camp.deleting) return "draft";
  if (camp.hiddenBy) return "hidden";
  return camp.paused || missingToPublish(camp).length > 0 ? "draft" : "published";
}
