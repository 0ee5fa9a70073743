import { z } from "zod";

export const spotSchema = z.strictObject({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type Spot = z.infer<typeof spotSchema>;
