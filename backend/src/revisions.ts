import { Problem } from "@mashta/domain";

/** Refuses a change whose revision is not the stored one, such as a request that arrives late. */
export function requireRevision(stored: number, named: number): void {
  if (named !== stored) throw new Problem("staleRevision");
}
