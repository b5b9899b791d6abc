import { createContext, use } from "react";

/** `{ organisation, me, sites }`, which nearly every screen needs before it can draw. */
export const DirectoryContext = createContext(null);

export const useDirectory = () => use(DirectoryContext);
