import { Problem, problemOf } from "@mashta/domain";

/** Logs an error that neither the person nor their signal explains, with its cause. */
export function logUnexpected(error: unknown): void {
  const problem = problemOf(error);
  if (problem !== "unexpected" && problem !== "serverError") return;
  console.warn(problem, error instanceof Problem ? (error.cause ?? error) : error);
}
