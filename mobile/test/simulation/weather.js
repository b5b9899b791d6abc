import { drop, loseReply } from "../support/link.js";

const SHARE_OF_REQUESTS_HIT = 0.45;

/** A bad network. `note(name)` is told of each fault. */
export function createWeather({ dice, note }) {
  const delayed = [];

  const FAULTS = {
    "requests dropped": drop,
    "replies lost": loseReply,
    async "requests doubled"(_request, forward) {
      const [reply] = await Promise.all([forward(), forward()]);
      return reply;
    },
    // The phone gives up on the request, and it reaches the server after later ones have.
    "requests delayed"(_request, forward) {
      delayed.push(forward);
      return drop();
    },
  };

  return {
    intercept(request, forward) {
      if (!dice.chance(SHARE_OF_REQUESTS_HIT)) return forward();
      const name = dice.pick(Object.keys(FAULTS));
      note(name);
      return FAULTS[name](request, forward);
    },

    deliverDelayed: () => Promise.allSettled(delayed.splice(0).map((forward) => forward())),
  };
}
