import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useDirectory } from "../context/DirectoryContext.js";
import { useServices } from "../context/ServicesContext.js";

/** Like useState, for a choice that is remembered on this phone until the user signs out. */
export function useSetting(name, initial) {
  const { cache } = useServices();
  const queryClient = useQueryClient();
  const queryKey = ["setting", useDirectory().me.id, name];
  const { data } = useQuery({
    queryKey,
    queryFn: async () => JSON.parse(await cache.getItem(queryKey.join())),
    staleTime: Infinity,
  });

  function choose(value) {
    queryClient.setQueryData(queryKey, value);
    cache.setItem(queryKey.join(), JSON.stringify(value));
  }
  return [data ?? initial, choose];
}
