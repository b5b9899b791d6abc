import { findActions } from "../actions/actions.repository.js";
import { findActiveDocuments } from "../documents/documents.repository.js";
import { findOwnForms } from "../forms/ownForms.js";
import { findNotices } from "../notices/notices.repository.js";
import { findOrganisations } from "../organisations/organisations.repository.js";
import { findSites } from "../sites/sites.repository.js";
import { findLatestVersions, findVersionsById } from "../templates/templates.repository.js";
import { findColleagues } from "../users/users.repository.js";
import { listChanges, readCounter } from "./changes.repository.js";

const PAGE_SIZE = 100;

async function findOwnActions(db, ids, user) {
  const actions = await findActions(db, user.orgId, ids);
  return actions.filter(({ assigneeId, assignerId }) => [assigneeId, assignerId].includes(user.id));
}

/** How the records of each entity are read. One that is not found is sent as null: gone. */
const READERS = {
  organisation: findOrganisations,
  site: (db, ids, user) => findSites(db, user.orgId, ids),
  user: findColleagues,
  template: findLatestVersions,
  templateVersion: findVersionsById,
  document: findActiveDocuments,
  form: (db, ids, user) => findOwnForms(db, user, ids),
  action: findOwnActions,
  notice: findNotices,
};

/** One page of a user's change feed. `db` is a snapshot, so the counter dates every record in it. */
export async function readPage(db, user, position) {
  const { counter, epoch } = await readCounter(db, user.orgId);
  // Such a cursor was issued before the database was restored from a backup.
  const restarted = position.since > counter || (position.epoch ?? epoch) !== epoch;
  const rows = await listChanges(db, user, {
    since: restarted ? 0 : position.since,
    limit: PAGE_SIZE + 1,
  });
  const hasMore = rows.length > PAGE_SIZE;
  const page = rows.slice(0, PAGE_SIZE);

  const records = new Map();
  for (const entity of new Set(page.map((row) => row.entity))) {
    const ids = page.filter((row) => row.entity === entity).map((row) => row.entityId);
    for (const record of await READERS[entity](db, ids, user)) {
      records.set(`${entity} ${record.id}`, { ...record, changeNumber: counter });
    }
  }

  const changes = page.map(({ entity, entityId }) => ({
    entity,
    entityId,
    record: records.get(`${entity} ${entityId}`) ?? null,
  }));
  return { changes, cursor: hasMore ? page.at(-1).number : counter, hasMore, epoch, restarted };
}
