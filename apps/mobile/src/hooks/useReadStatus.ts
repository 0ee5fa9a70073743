import { problemOf, type ProblemCode } from "@mashta/domain";
import { useEffect, useState } from "react";

/** A read that takes this long goes on, but the app says that the signal is weak. */
const SLOW_AFTER_MS = 15_000;

/** What queries and the directory have in common. */
export type ReadStatus = {
  error: unknown;
  errorUpdatedAt: number;
  dataUpdatedAt: number;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
};

/** Why the last read failed, or null. It stays while the next try is under way, so nothing flickers. */
export function useReadProblem({
  error,
  errorUpdatedAt,
  dataUpdatedAt,
}: ReadStatus): ProblemCode | null {
  // A query with no data forgets its error as soon as it tries again.
  const [lastProblem, setLastProblem] = useState<ProblemCode | null>(null);
  if (error && problemOf(error) !== lastProblem) setLastProblem(problemOf(error));
  return error || errorUpdatedAt > dataUpdatedAt ? lastProblem : null;
}

export function useIsReadSlow({ isFetching }: ReadStatus): boolean {
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    if (!isFetching) return;
    const timer = setTimeout(() => setIsSlow(true), SLOW_AFTER_MS);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [isFetching]);

  return isSlow;
}
