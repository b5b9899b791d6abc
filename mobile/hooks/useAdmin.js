import * as admin from "../api/admin.js";
import * as templates from "../api/templates.js";
import { useRemoteQuery, useServerCall } from "./useQueries.js";

/** Invitations, then members. */
export const useUsersAndInvitations = () =>
  useRemoteQuery(["users"], async (api) => {
    const [invitations, users] = await Promise.all([
      admin.fetchInvitations(api),
      admin.fetchUsers(api),
    ]);
    return [
      ...invitations.items.map((invitation) => ({ ...invitation, isInvitation: true })),
      ...users.items,
    ];
  });

export function useAdminWork() {
  const callServer = useServerCall();
  return {
    invite: (details) => callServer((api) => admin.invite(api, details)),
    withdraw: (id) => callServer((api) => admin.withdrawInvitation(api, id)),
    changeUser: (change) => callServer((api) => admin.changeUser(api, change)),
    saveSite: (site) => callServer((api) => admin.saveSite(api, site)),
  };
}

export const useTemplateList = () =>
  useRemoteQuery(["templates"], templates.fetchTemplates, { select: (list) => list.items });

/** Read afresh for each visit, since the builder starts from the first copy that it is given. */
export const useTemplateToEdit = (id) =>
  useRemoteQuery(["template", id], (api) => templates.fetchTemplate(api, id), { gcTime: 0 });

export function useTemplateWork(id) {
  const callServer = useServerCall();
  return {
    save: (details) => callServer((api) => templates.saveTemplate(api, id, details)),
    publish: (details) =>
      callServer(async (api) => {
        await templates.saveTemplate(api, id, details);
        return templates.publishTemplate(api, id);
      }),
    retire: () => callServer((api) => templates.retireTemplate(api, id)),
  };
}
