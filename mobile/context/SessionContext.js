import { useQuery } from "@tanstack/react-query";
import { createContext, use, useSyncExternalStore } from "react";
import { runtimeOf } from "../sync/runtime.js";
import { useServices } from "./ServicesContext.js";

const SessionContext = createContext(null);

/** `session` is undefined until the secure store has been read, and null when nobody is signed in. */
export function SessionProvider({ children }) {
  const runtime = runtimeOf(useServices());
  const session = useSyncExternalStore(runtime.session.subscribe, runtime.session.current);
  const loading = useQuery({
    queryKey: ["session"],
    queryFn: runtime.session.load,
    retry: 2,
    retryDelay: 200,
  });

  return <SessionContext value={{ runtime, session, loading }}>{children}</SessionContext>;
}

export const useSession = () => use(SessionContext);
