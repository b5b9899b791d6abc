import { createContext, use } from "react";

/** The signed-in account's database, files and sync: see sync/workspace.js. */
export const WorkspaceContext = createContext(null);

export const useWorkspace = () => use(WorkspaceContext);
