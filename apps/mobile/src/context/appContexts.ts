import type { PhoneCache } from "../cache/phoneCache";
import type { Uploader } from "../uploads/uploader";
import type { Services } from "../services/services";
import { createRequiredContext } from "./requiredContext";

export const [ServicesContext, useServices] = createRequiredContext<Services>("Services");
export const [PhoneCacheContext, usePhoneCache] = createRequiredContext<PhoneCache>("PhoneCache");
export const [UploaderContext, useUploader] = createRequiredContext<Uploader>("Uploader");
