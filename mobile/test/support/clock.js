import { clock as deviceClock } from "../../device/clock.js";

/** A clock that moves only when a test moves it. */
export function createManualClock() {
  const started = Date.now();
  const timers = new Set();
  let elapsed = 0;

  const clock = {
    /** How far ahead of the true time the phone's clock is set. */
    error: 0,
    now: () => new Date(started + elapsed + clock.error).toISOString(),

    after(milliseconds, callback) {
      const timer = { due: elapsed + milliseconds, callback };
      timers.add(timer);
      return () => timers.delete(timer);
    },

    advance(milliseconds) {
      elapsed += milliseconds;
      for (const timer of [...timers].filter(({ due }) => due <= elapsed)) {
        if (timers.delete(timer)) timer.callback();
      }
    },

    cancelAll: () => timers.clear(),
  };
  return clock;
}

/** The phone's real clock, but with timers that die when the app is killed. */
export function createRunningClock() {
  const cancellers = [];
  return {
    now: deviceClock.now,
    after(milliseconds, callback) {
      cancellers.push(deviceClock.after(milliseconds, callback));
      return cancellers.at(-1);
    },
    cancelAll: () => cancellers.splice(0).forEach((cancel) => cancel()),
  };
}
