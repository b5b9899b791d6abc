import { useDirectory } from "../context/DirectoryContext.js";
import { useWorkspace } from "../context/WorkspaceContext.js";
import { findPerson, listPeople, listSites } from "../database/directory.js";
import { readFact } from "../database/facts.js";
import { findLastSiteId } from "../database/formReads.js";
import { useLocalQuery } from "./useQueries.js";

const NOBODY = new Map();
const byId = (people) => new Map(people.map((person) => [person.id, person]));

/** Its data is null until the first sync has finished. */
export function useDirectoryQuery() {
  const { userId } = useWorkspace();
  return useLocalQuery(["directory"], async (db) => {
    if (!(await readFact(db, "lastSyncAt"))) return null;
    return {
      organisation: await readFact(db, "organisation"),
      me: await findPerson(db, userId),
      sites: await listSites(db),
    };
  });
}

/** Everyone in the organisation, by id, in the order of their names. */
export const usePeople = () =>
  useLocalQuery(["people"], listPeople, { select: byId }).data ?? NOBODY;

export const useSite = (id) => useDirectory().sites.find((site) => site.id === id);

export const useOpenSites = () => useDirectory().sites.filter((site) => site.active);

/** The site of the user's latest form, or the only site that there is. */
export function useLastSite() {
  const sites = useOpenSites();
  const lastId = useLocalQuery(["lastSite"], findLastSiteId).data;
  return sites.length === 1 ? sites[0] : sites.find((site) => site.id === lastId);
}
