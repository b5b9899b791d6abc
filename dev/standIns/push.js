/** A PushService that records what it is asked to show. `tap(notice)` plays a tap on one. */
export function createFakePush({ isAllowed = true } = {}) {
  const listeners = new Set();
  let unclaimedTap = null;

  const push = {
    shown: [],
    badge: 0,

    register: async () => isAllowed,
    show: async (notice) => push.shown.push(notice),
    dismissAll: async () => push.shown.splice(0),
    setBadge: async (count) => (push.badge = isAllowed ? count : 0),

    onMessage(listener) {
      listeners.add(listener);
      if (unclaimedTap) listener(unclaimedTap);
      unclaimedTap = null;
      return () => listeners.delete(listener);
    },

    tap(notice) {
      if (listeners.size === 0) unclaimedTap = notice;
      for (const listener of listeners) listener(notice);
    },
  };
  return push;
}
