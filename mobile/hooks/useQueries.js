import { useIsFocused } from "@react-navigation/native";
import { useInfiniteQuery, useQuery, useQueryClient } from "@tanstack/react-query";
import { LOCAL, REMOTE } from "../context/queryClient.js";
import { useWorkspace } from "../context/WorkspaceContext.js";

/** A read from SQLite. It is read again after each write. */
export function useLocalQuery(key, read, options) {
  const { db } = useWorkspace();
  return useQuery({
    queryKey: [LOCAL, ...key],
    queryFn: () => db.read(read),
    staleTime: Infinity,
    ...options,
  });
}

/** A read from the server. While its screen is in front, it is read again when the server has news. */
export function useRemoteQuery(key, call, options) {
  const { api } = useWorkspace();
  return useQuery({
    queryKey: [REMOTE, ...key],
    queryFn: () => call(api),
    subscribed: useIsFocused(),
    ...options,
  });
}

/** As useRemoteQuery, for a paged list. Its `data` is the items of all pages so far. */
export function usePagedQuery(key, fetchPage, filters, options) {
  const { api } = useWorkspace();
  return useInfiniteQuery({
    queryKey: [REMOTE, key, filters],
    queryFn: ({ pageParam }) => fetchPage(api, { ...filters, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    subscribed: useIsFocused(),
    ...options,
  });
}

/** Gives a function that resolves once everything on screen has been read afresh. */
export function useCatchUp() {
  const { sync } = useWorkspace();
  const queryClient = useQueryClient();
  return () => Promise.all([sync.pull(), queryClient.invalidateQueries({ queryKey: [REMOTE] })]);
}

/** Gives a function that makes a change on the server, and resolves once the screens show it. */
export function useServerCall() {
  const { api } = useWorkspace();
  const catchUp = useCatchUp();
  return async (call) => {
    const result = await call(api);
    await catchUp();
    return result;
  };
}
