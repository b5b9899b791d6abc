/**
 * Saves a draft's changes as they are made. A write that fails, as on a full disk, is kept and
 * goes with the next one. `onOutcome` is told whether anything is still unsaved.
 */
export function createAutosave(db, onOutcome) {
  let waiting = {};

  async function flush() {
    let batch = {};
    try {
      await db.write(async (tx) => {
        [batch, waiting] = [waiting, {}];
        for (const write of Object.values(batch)) await write(tx);
      });
    } catch (error) {
      waiting = { ...batch, ...waiting };
      onOutcome(true);
      throw error;
    }
    onOutcome(false);
  }

  let lastSave = Promise.resolve();

  /** One save runs at a time, so a failed batch is back in line before the next one is taken. */
  function save(writes) {
    waiting = { ...waiting, ...writes };
    const flushIfNeeded = () => Object.keys(waiting).length > 0 && flush();
    // A failure has been reported through onOutcome.
    lastSave = lastSave.then(flushIfNeeded).catch(() => {});
    return lastSave;
  }

  return { save, flush: () => lastSave.then(flush) };
}
