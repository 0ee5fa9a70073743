import { campIdFor, type Camp } from "@mashta/domain";
import { call } from "@mashta/mobile/src/api/call";
import type { SampleCamp } from "./camps";
import type { Client } from "./signUp";

const SAMPLE_NOTICE = "مخيم تجريبي غير حقيقي · Sample camp, not real";

export function addCamp(owner: Client, sample: SampleCamp, serial: number): Promise<Camp> {
  const { name, city, addressText, location, facilities, features, price } = sample;
  return call(owner, "saveCamp", {
    campId: campIdFor(owner.uid, `sample${serial}`),
    revision: 0,
    form: {
      name,
      city,
      addressText,
      location,
      facilities,
      features,
      priceSar: String(price.weekday),
      weekendPriceSar: String(price.weekend ?? ""),
      priceUnit: price.per,
      capacity: String(sample.capacity),
      phone: location ? `05${String(serial).padStart(8, "0")}` : "",
      description: `${sample.description}\n\n${SAMPLE_NOTICE}`,
    },
  });
}
