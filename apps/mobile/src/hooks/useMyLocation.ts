import type { Spot } from "@mashta/domain";
import { useMutation, useQuery } from "@tanstack/react-query";
import { MEMORY_ONLY } from "../cache/queryPersistence";
import { isLocationAllowed, locateMe } from "../device/location";

export type MyLocation = ReturnType<typeof useMyLocation>;

export function useMyLocation(onFound: (spot: Spot) => void) {
  // As a query, this is asked again when the person comes back from Settings.
  const permission = useQuery({
    queryKey: ["isLocationAllowed"],
    queryFn: isLocationAllowed,
    staleTime: 0,
    meta: MEMORY_ONLY,
  });
  const { mutate, isPending, error } = useMutation({
    mutationFn: locateMe,
    onSuccess: (spot) => onFound(spot),
    onSettled: () => permission.refetch(),
  });
  return { isAllowed: permission.data === true, locate: () => mutate(), isPending, error };
}
