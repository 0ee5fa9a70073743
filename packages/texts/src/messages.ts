import { campPageLink, cityName, formatLocalPhone, type Camp, type Language } from "@mashta/domain";
import type { TFunction } from "i18next";
import { joinFacts } from "./format";
import { formatPriceLabel, priceLabels, type PricedCamp } from "./prices";

type NamedCamp = Pick<Camp, "name" | "campNumber">;
export type SharedCamp = NamedCamp & PricedCamp & Pick<Camp, "city" | "capacity" | "phone">;

type Sender = { t: TFunction; language: Language; pagesUrl: string };

/** Search finds a camp by this exact form. */
export function formatNameAndNumber(t: TFunction, camp: NamedCamp): string {
  return t("camp.nameAndNumber", { name: camp.name, number: camp.campNumber });
}

export function formatCapacity(t: TFunction, { capacity }: Pick<Camp, "capacity">): string | null {
  return capacity === null ? null : t("camp.capacity", { count: capacity });
}

/** What a WhatsApp chat with the owner starts with. */
export function enquiryMessage(t: TFunction, camp: NamedCamp): string {
  return t("camp.enquiry", { camp: formatNameAndNumber(t, camp) });
}

export function campMessage({ t, language, pagesUrl }: Sender, camp: SharedCamp): string {
  // Without spaces, chat apps keep the digits in order and make the number tappable.
  const phone = formatLocalPhone(camp.phone).replaceAll(" ", "");
  return [
    formatNameAndNumber(t, camp),
    joinFacts(cityName(camp.city, language), formatCapacity(t, camp)),
    ...priceLabels(t, camp).map(formatPriceLabel),
    t("camp.phoneLine", { phone }),
    campPageLink(pagesUrl, language, camp.campNumber),
  ].join("\n");
}

export function shortlistMessage(sender: Sender, camps: SharedCamp[]): string {
  const entries = camps.map((camp) => campMessage(sender, camp));
  return [sender.t("saved.listHeading"), ...entries].join("\n\n");
}
