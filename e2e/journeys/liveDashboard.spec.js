import { expect } from "@playwright/test";
import { answer, test } from "../support/phones.js";

async function addCircledPhoto(phone) {
  await phone.tap("Photo");
  const chooser = phone.page.waitForEvent("filechooser");
  await phone.tap("Choose from library");
  await (await chooser).setFiles("mobile/assets/icon.png");
  await phone.tap("Circle");
  const photo = phone.page.getByRole("dialog").getByRole("img").first();
  await photo.dragTo(photo, {
    sourcePosition: { x: 195, y: 195 },
    targetPosition: { x: 260, y: 195 },
  });
  await phone.tap("Save photo");
}

test("a worker's failed inspection appears on a manager's open dashboard without a touch", async ({
  phoneOf,
}) => {
  const manager = await phoneOf("manager");
  await manager.tap("Dashboard");
  await expect(manager.text("Live")).toBeVisible();

  const worker = await phoneOf("worker");
  await worker.tap("New form");
  await worker.tap(/^Forklift pre-use check/);
  await worker.type("Your answer", "FL-12");
  await worker.tap("Next");
  await worker.tap("Next");
  await answer(worker, 3, "Yes");
  await expect(worker.text("Critical")).toBeVisible();
  await addCircledPhoto(worker);
  await answer(worker, 4, "No");
  for (let number = 5; number <= 14; number += 1) await answer(worker, number, "Yes");
  await worker.tap("Submit");

  const topFailure = manager.control(/Fail \d/).first();
  await expect(topFailure).toContainText(
    /Wes\sOkoro.*Urgent.*Fail 88.8%.*Critical: Are the forks free of cracks/,
  );

  await topFailure.click();
  const photo = manager.page.getByLabel("Photo marked with: circle").locator("img");
  await expect(photo).toHaveJSProperty("naturalWidth", 1024);
  await manager.tap("Acknowledge");
  await expect(worker.text("Acknowledged")).toBeVisible();
});
