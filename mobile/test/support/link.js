/**
 * The network between a test phone and the real server. A test sets `isOffline`, or replaces
 * `intercept(request, forward)` to drop, delay, double or answer requests.
 */
export function createLink(axios) {
  const link = {
    isOffline: false,
    requests: [],
    /** Requests that are with the server now, long polls aside. */
    inFlight: 0,
    intercept: (_request, forward) => forward(),

    heal() {
      link.intercept = (_request, forward) => forward();
    },

    /** Intercepts only the requests that `matches` picks. */
    when(matches, intercept) {
      link.intercept = (request, forward) =>
        matches(request) ? intercept(request, forward) : forward();
    },

    async request(config) {
      const request = { ...config, path: new URL(config.url).pathname };
      link.requests.push(request);
      if (link.isOffline) throw new Error("The phone is offline.");

      const reply = await link.intercept(request, async () => {
        const weight = config.params?.wait > 0 ? 0 : 1;
        link.inFlight += weight;
        try {
          return await axios.request(config);
        } finally {
          link.inFlight -= weight;
        }
      });
      if (link.isOffline) throw new Error("The phone went offline.");
      return reply;
    },
  };
  return link;
}

export const to = (path) => (request) => request.path.startsWith(path);

export function drop() {
  throw new Error("The request was lost.");
}

export async function loseReply(_request, forward) {
  await forward();
  throw new Error("The reply was lost.");
}

/** Accepts the connection and says nothing, until the phone gives up. */
export const staySilent = ({ signal }) =>
  new Promise((_resolve, reject) =>
    signal.addEventListener("abort", () => reject(new Error("Aborted."))),
  );

/** Lets the first request through, but keeps its reply back until `release()`. */
export function holdNextReply(link, path) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const answered = new Promise((resolve) => {
    link.when(to(path), async (_request, forward) => {
      link.heal();
      const reply = await forward();
      resolve();
      await released;
      return reply;
    });
  });
  return { answered, release };
}
