import { Problem } from "@mashta/domain";

/** Refuses a change that was made from anything but what is stored, such as a stalled request. */
export function requireRevision(stored: number, named: number): void {
  if (named !== stored) throw new Problem("staleRevision");
}
