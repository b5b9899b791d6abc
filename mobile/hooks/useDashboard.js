import { useQuery } from "@tanstack/react-query";
import { fetchDashboard, fetchSiteTotals } from "../api/dashboard.js";
import { useDirectory } from "../context/DirectoryContext.js";
import { useServices } from "../context/ServicesContext.js";
import { useRemoteQuery } from "./useQueries.js";

/** A server read whose last answer is kept, to show at once, offline and after a restart. */
function useCachedFigures(key, call) {
  const { cache } = useServices();
  const { me } = useDirectory();
  // What a user may see depends on their role, so figures are not shown after it has changed.
  const cacheKey = JSON.stringify([me.id, me.role, ...key]);

  const cached = useQuery({
    queryKey: ["cached", cacheKey],
    queryFn: async () => JSON.parse(await cache.getItem(cacheKey)),
  });
  const fresh = useRemoteQuery([cacheKey], async (api) => {
    const figures = await call(api);
    // Fresh figures are worth showing even when there is no room to keep them.
    await cache.setItem(cacheKey, JSON.stringify(figures)).catch(() => {});
    return figures;
  });

  return {
    data: fresh.data ?? cached.data ?? undefined,
    isFresh: fresh.isSuccess,
    error: fresh.error,
    refetch: fresh.refetch,
  };
}

export const useDashboard = (filters) =>
  useCachedFigures(["dashboard", filters], (api) => fetchDashboard(api, filters));

export const useSiteTotals = (siteId) =>
  useCachedFigures(["siteTotals", siteId], (api) => fetchSiteTotals(api, siteId));
