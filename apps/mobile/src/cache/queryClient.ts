import { problemOf, type ProblemCode } from "@mashta/domain";
import { MutationCache, QueryClient } from "@tanstack/react-query";

const FRESH_FOR_MS = 60_000;
const RETRY_READ_EVERY_MS = 10_000;

/** After one of these, the server may no longer hold what the phone shows. */
const OUT_OF_STEP: ProblemCode[] = [
  "timedOut",
  "campGone",
  "reviewGone",
  "photoGone",
  "notAllowed",
];

/** Unlike `isError`, this stays true while the next try is under way, so nothing flickers. */
export function lastReadFailed(query: { errorUpdatedAt: number; dataUpdatedAt: number }): boolean {
  return query.errorUpdatedAt > query.dataUpdatedAt;
}

export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: FRESH_FOR_MS,
        gcTime: Infinity,
        // Offline, a request fails at once instead of waiting, so the screen can say so.
        networkMode: "always",
        retry: false,
        refetchOnReconnect: true,
        refetchInterval: ({ state }) => problemOf(state.error) === "offline" && RETRY_READ_EVERY_MS,
      },
      // In the default mode, a write made offline would wait and be sent later by itself.
      mutations: { networkMode: "always", gcTime: 0 },
    },
    mutationCache: new MutationCache({
      onError(error) {
        if (OUT_OF_STEP.includes(problemOf(error))) void queryClient.invalidateQueries();
      },
    }),
  });
  return queryClient;
}
