import type { PhoneCache } from "../cache/phoneCache";
import type { Services } from "../services/services";
import type { Stores } from "../stores/stores";
import type { Uploader } from "../uploads/uploader";
import { createRequiredContext } from "./requiredContext";

export const [ServicesContext, useServices] = createRequiredContext<Services>("Services");
export const [StoresContext, useStores] = createRequiredContext<Stores>("Stores");
export const [PhoneCacheContext, usePhoneCache] = createRequiredContext<PhoneCache>("PhoneCache");
export const [UploaderContext, useUploader] = createRequiredContext<Uploader>("Uploader");
