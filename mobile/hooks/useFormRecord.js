import { assessCase } from "@handrail/core/cases.js";
import { fetchForm, fetchPastSubmission } from "../api/forms.js";
import { useDirectory } from "../context/DirectoryContext.js";
import { findForm } from "../database/formReads.js";
import { listItemsOf } from "../database/outbox.js";
import { findTemplateOf } from "../database/templates.js";
import { useLocalQuery, useRemoteQuery } from "./useQueries.js";

function useUnsentFollowUps(id) {
  const { me } = useDirectory();
  const items = useLocalQuery(["followUps"], (db) => listItemsOf(db, "followUp")).data ?? [];
  return items
    .filter((item) => item.entityId === id && item.state === "waiting")
    .map((item) => ({ ...item.payload, userName: me.name, isUnsent: true }));
}

/**
 * A form to read: the user's own from the phone, anyone else's from the server. With a `revision`,
 * it is that earlier submission. Its data is `{ form, template, assessment }`.
 */
export function useFormRecord(id, revision) {
  const { me, sites, organisation } = useDirectory();
  const own = useLocalQuery(["form", id], (db) => findForm(db, id));
  const isRemote = Boolean(revision) || own.data === null;
  const remote = useRemoteQuery(
    ["form", id, revision],
    (api) => (revision ? fetchPastSubmission(api, id, revision) : fetchForm(api, id)),
    { enabled: isRemote },
  );
  const { data: found, error, refetch } = isRemote ? remote : own;

  const unsent = useUnsentFollowUps(id);
  const template = useLocalQuery(
    ["template", found?.templateId, found?.templateVersion],
    (db) => findTemplateOf(db, found),
    { enabled: Boolean(found) },
  ).data;
  if (!found || !template || error?.status === 404) return { data: undefined, error, refetch };

  const site = sites.find((each) => each.id === found.siteId);
  const isNew = (entry) => !revision && !found.followUps.some((known) => known.id === entry.id);
  // A form that has not reached the server yet lacks what the server would add.
  const form = {
    authorId: me.id,
    authorName: me.name,
    regulator: site?.regulator ?? "none",
    ...found,
    siteName: site?.name ?? found.siteName,
    followUps: [...found.followUps, ...unsent.filter(isNew)],
  };
  return {
    data: { form, template, assessment: assessCase(form, organisation.timeZone) },
    error,
    refetch,
  };
}
