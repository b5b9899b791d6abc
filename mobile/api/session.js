const KEY = "session";

/** Who is signed in, and their tokens. It is read from the secure store once and then kept in memory. */
export function createSession(secrets) {
  const listeners = new Set();
  let current;

  function set(session) {
    current = session;
    for (const listener of listeners) listener();
  }

  return {
    current: () => current,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    async load() {
      if (current === undefined) set(JSON.parse(await secrets.get(KEY)));
      return current;
    },

    async save({ accessToken, refreshToken, user: { id, orgId, name, email, role } }) {
      const session = { accessToken, refreshToken, user: { id, orgId, name, email, role } };
      await secrets.set(KEY, JSON.stringify(session));
      set(session);
    },

    /**
     * Applies the outcome of a refresh, unless someone has signed in anew since. It need not be
     * stored: the refresh token stays the same, and the next launch can use it again.
     */
    amend(refreshToken, changes) {
      if (current?.refreshToken === refreshToken) set({ ...current, ...changes });
    },

    async clear() {
      await secrets.remove(KEY);
      set(null);
    },
  };
}
