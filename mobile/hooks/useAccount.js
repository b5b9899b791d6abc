import { useQuery } from "@tanstack/react-query";
import * as account from "../api/account.js";
import { useSession } from "../context/SessionContext.js";
import { useServerCall } from "./useQueries.js";

export function useSignIn() {
  const { runtime } = useSession();
  const api = runtime.clientOf(null);
  return {
    requestCode: (email) => account.requestCode(api, email),
    signIn: async (credentials) => runtime.session.save(await account.verify(api, credentials)),
  };
}

/** What a signed-in person can do before they have an organisation. */
export function useOnboarding() {
  const { runtime, session } = useSession();
  const api = runtime.clientOf(session.user.id);
  const become = (user) => runtime.session.save({ ...runtime.session.current(), user });

  const invitations = useQuery({
    queryKey: ["invitations", session.user.id],
    async queryFn() {
      const current = await account.fetchAccount(api);
      // They have joined already if the reply to that was lost, or if they did it on another phone.
      if (current.user.orgId) await become(current.user);
      return current.invitations;
    },
  });

  async function enter(call) {
    try {
      await become(await call());
    } catch (error) {
      await invitations.refetch();
      throw error;
    }
  }

  return {
    invitations,
    giveName: async (details) => become(await account.rename(api, details)),
    join: (invitation) => enter(() => account.acceptInvitation(api, invitation.id)),
    found: (details) => enter(async () => (await account.createOrganisation(api, details)).user),
  };
}

export function useOpenedWorkspace() {
  const { runtime, session } = useSession();
  return useQuery({
    queryKey: ["workspace", session.user.id],
    queryFn: () => runtime.workspaceOf(session.user.id),
    staleTime: Infinity,
    structuralSharing: false,
  });
}

export function useProfile() {
  const callServer = useServerCall();
  return {
    rename: (details) => callServer((api) => account.rename(api, details)),
    setPassword: (details) => callServer((api) => account.setPassword(api, details)),
    chooseSites: (details) => callServer((api) => account.chooseSites(api, details)),
  };
}
