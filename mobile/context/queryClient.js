import { QueryClient } from "@tanstack/react-query";

/** The first part of a query's key says where it reads from, and so what makes it stale. */
export const LOCAL = "local";
export const REMOTE = "remote";

// React Query's own idea of being offline would pause SQLite reads. Sync knows when the server is
// back and refreshes the remote reads then, so nothing is retried here.
export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
