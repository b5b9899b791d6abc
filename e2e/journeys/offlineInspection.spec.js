import { expect } from "@playwright/test";
import { answer, test } from "../support/phones.js";

test("a 40-question inspection done offline survives a reload and is submitted on reconnecting", async ({
  phoneOf,
}) => {
  const worker = await phoneOf("worker");
  await worker.loseSignal();
  await worker.tap("New form");
  await worker.tap(/^Site safety inspection/);
  for (let number = 1; number <= 40; number += 1)
    await answer(worker, number, number === 4 ? "No" : "Yes");
  await expect(worker.text("Location and notes")).toBeVisible();
  await worker.tap("Submit");
  await expect(worker.text("Queued")).toBeVisible();

  await worker.page.reload();
  await expect(worker.text("Offline – 1 item waiting")).toBeVisible();
  await worker.tap(/^Site safety inspection.*Queued/);
  await worker.regainSignal();

  // The history entry is written by the server. Question 4 weighs 7 of the 208 points.
  await expect(worker.text("Submitted: Pass, 96.6%")).toBeVisible();
});
