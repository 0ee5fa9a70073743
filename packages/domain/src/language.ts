import { z } from "zod";

export const languageSchema = z.enum(["ar", "en"]);
export type Language = z.infer<typeof languageSchema>;
