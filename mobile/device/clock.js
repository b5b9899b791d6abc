export const clock = {
  now: () => new Date().toISOString(),

  /** Gives a function that cancels the timer. */
  after(milliseconds, callback) {
    const timer = setTimeout(callback, milliseconds);
    return () => clearTimeout(timer);
  },
};
