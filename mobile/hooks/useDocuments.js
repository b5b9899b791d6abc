import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { retireDocument, searchRegulations, setReferences } from "../api/documents.js";
import { useWorkspace } from "../context/WorkspaceContext.js";
import { listDocuments } from "../database/documents.js";
import { fetchDocumentFile, uploadDocument } from "../sync/documents.js";
import { useLocalQuery, useRemoteQuery, useServerCall } from "./useQueries.js";

export const useDocuments = () => useLocalQuery(["documents"], listDocuments);

/** The query's data is the file's address on this phone. */
export function useDocumentFile(document) {
  const workspace = useWorkspace();
  const [progress, setProgress] = useState(0);
  const query = useQuery({
    queryKey: ["documentFile", document.id],
    queryFn: () => fetchDocumentFile(workspace, document, setProgress),
    gcTime: 0,
  });
  return { query, progress };
}

export function useDocumentWork() {
  const workspace = useWorkspace();
  const callServer = useServerCall();
  return {
    upload: (upload) => callServer(() => uploadDocument(workspace, upload)),
    setReferences: (references) => callServer((api) => setReferences(api, references)),
    retire: (id) => callServer((api) => retireDocument(api, id)),
  };
}

export const useRegulationSearch = (words) =>
  useRemoteQuery(["regulations", words], (api) => searchRegulations(api, words), {
    select: (found) => found.items,
    placeholderData: keepPreviousData,
  });
