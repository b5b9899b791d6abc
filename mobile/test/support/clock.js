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
