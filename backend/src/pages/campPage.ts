import {
  campAppLink,
  campPageLink,
  cityName,
  dialLink,
  facilityName,
  formatAverage,
  formatLocalPhone,
  googleMapsLink,
  spotOf,
  whatsAppLink,
  type Camp,
  type PhotoSize,
} from "@mashta/domain";
import {
  enquiryMessage,
  formatCapacity,
  formatNameAndNumber,
  formatPriceLabel,
  joinFacts,
  priceLabels,
  timeAgo,
  withPhonesInOrder,
} from "@mashta/texts";
import { camps } from "../collections";
import { CAMP_TEMPLATE } from "./campTemplate";
import type { Page, PageContext } from "./page";
import { notListedPage } from "./textPages";

export async function campPage(context: PageContext, campNumber: number): Promise<Page> {
  const { docs } = await camps.where("campNumber", "==", campNumber).limit(1).get();
  const camp = docs[0]?.data();
  if (camp?.status !== "published") return notListedPage(context);

  const { t, language, pagesUrl } = context;
  const [coverKey] = camp.photoKeys;
  return {
    status: 200,
    title: formatNameAndNumber(t, camp),
    description: joinFacts(
      cityName(camp.city, language),
      ...priceLabels(t, camp).map(formatPriceLabel),
      formatCapacity(t, camp),
    ),
    preview: {
      url: campPageLink(pagesUrl, language, campNumber),
      // WhatsApp leaves out a picture of more than about 300 KB.
      image: coverKey && photoUrl(context, coverKey, "small").href,
    },
    template: CAMP_TEMPLATE,
    view: {
      ...factsOf(context, camp),
      photos: photosOf(context, camp),
      links: linksOf(context, camp),
      labels: labelsOf(context),
    },
  };
}

function factsOf({ t, language }: PageContext, camp: Camp) {
  return {
    name: withPhonesInOrder(camp.name),
    number: t("camp.number", { number: camp.campNumber }),
    rating: camp.ratingCount > 0 && {
      average: formatAverage(camp),
      count: t("reviews.count", { count: camp.ratingCount }),
    },
    updated: t("camp.updated", { ago: timeAgo(t, camp.updatedAt) }),
    prices: priceLabels(t, camp).map((price) => ({
      ...price,
      days: price.days ?? t("camp.everyDay"),
    })),
    capacity: formatCapacity(t, camp),
    city: cityName(camp.city, language),
    address: withPhonesInOrder(camp.addressText),
    phone: formatLocalPhone(camp.phone),
    facilities: camp.facilities.map((facility) => facilityName(facility, language)),
    features: camp.features.map(withPhonesInOrder),
    description: withPhonesInOrder(camp.description),
  };
}

function photosOf(context: PageContext, { photoKeys }: Camp) {
  const total = photoKeys.length;
  return photoKeys.map((storageKey, index) => {
    const { pathname, search } = photoUrl(context, storageKey, "large");
    return {
      src: pathname + search,
      alt: context.t("photos.numbered", { number: index + 1, total }),
      counter: `${index + 1} / ${total}`,
      loading: index === 0 ? "eager" : "lazy",
    };
  });
}

/** The `media` function is deployed beside this one. */
function photoUrl({ pagesUrl }: PageContext, storageKey: string, size: PhotoSize): URL {
  return new URL(`media/${encodeURIComponent(storageKey)}?size=${size}`, pagesUrl);
}

function linksOf({ t }: PageContext, camp: Camp) {
  const spot = spotOf(camp);
  return {
    call: dialLink(camp.phone),
    whatsApp: whatsAppLink(camp.phone, enquiryMessage(t, camp)),
    directions: spot && googleMapsLink(spot),
    app: campAppLink(camp.id),
  };
}

function labelsOf({ t }: PageContext) {
  return {
    noReviews: t("reviews.none"),
    capacity: t("camp.capacityTitle"),
    moneyAdvice: t("camp.moneyAdvice"),
    facilities: t("camp.facilities"),
    features: t("camp.features"),
    description: t("camp.description"),
    inTheApp: t("web.inTheApp"),
    openInApp: t("web.openInApp"),
    call: t("camp.call"),
    whatsApp: t("camp.whatsApp"),
    directions: t("camp.directions"),
  };
}
