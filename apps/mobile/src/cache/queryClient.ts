import { problemOf, type ProblemCode } from "@mashta/domain";
import { MutationCache, QueryCache, QueryClient } from "@tanstack/react-query";
import { logUnexpected } from "../services/log";

const FRESH_FOR_MS = 60_000;
export const RETRY_READ_AFTER_MS = 10_000;

/** After one of these, the server may no longer hold what the phone shows. */
const SIGNS_OF_STALE_DATA: ProblemCode[] = [
  "timedOut",
  "campGone",
  "reviewGone",
  "photoGone",
  "staleRevision",
  "serverError",
  "notAllowed",
  "signInRequired",
  "accountUnfinished",
  "accountSuspended",
];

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
        refetchInterval: ({ state }) => problemOf(state.error) === "offline" && RETRY_READ_AFTER_MS,
      },
      // In the default mode, a write made offline would wait and be sent later by itself.
      mutations: { networkMode: "always", gcTime: 0 },
    },
    queryCache: new QueryCache({ onError: logUnexpected }),
    mutationCache: new MutationCache({
      onError(error) {
        logUnexpected(error);
        if (SIGNS_OF_STALE_DATA.includes(problemOf(error))) void queryClient.invalidateQueries();
      },
    }),
  });
  return queryClient;
}
