import { readFile } from "node:fs/promises";
import { expect } from "@playwright/test";
import { test } from "../support/phones.js";

test("a night-shift injury goes from a report with no signal to a closed case", async ({
  phoneOf,
}) => {
  const supervisor = await phoneOf("supervisor");
  const manager = await phoneOf("manager");
  await manager.tap("Dashboard");

  await test.step("an agency worker breaks a leg where there is no signal", async () => {
    await supervisor.loseSignal();
    await supervisor.tap("Report: Incident");
    await supervisor.tap("Toledo Plant");
    await supervisor.tap("High");
    await supervisor.type("What happened", "Fell from the loading dock in the dark.");
    await supervisor.tap("Add a person");
    await supervisor.type("Name", "Tomas Vega");
    await supervisor.tap(/^Who they are/);
    await supervisor.tap("Agency worker");
    await supervisor.type("Injury", "Broken leg");
    await supervisor.tap("Save person");
    await supervisor.tap("Submit");
    await expect(supervisor.text("Not sent yet. Nobody has been told")).toBeVisible();
  });

  await test.step("head office learns of it as soon as there is signal", async () => {
    await supervisor.regainSignal();
    await expect(supervisor.text(/^Received \d\d:\d\d$/)).toBeVisible();
    await manager.tap(/^Urgent: incident at Toledo Plant/);
    await manager.tap("Acknowledge");
    await expect(supervisor.text(/^Seen by Maggie Doyle/)).toBeVisible();
    await manager.goBack();
  });

  await test.step("he is admitted to hospital, and OSHA's clock starts", async () => {
    await supervisor.tap("Add outcome");
    await supervisor.tap(/^Outcome: /);
    await supervisor.tap("Admitted to hospital for treatment");
    await supervisor.tap("Add to the report");
    await manager.tap(/^May\sbe\sreportable.*23\sh/);
    await expect(manager.text(/29\sCFR\s1904\.39/)).toBeVisible();
    await expect(manager.control("Close this case")).toBeDisabled();
  });

  await test.step("the manager tells OSHA and closes the case", async () => {
    await manager.tap("Acknowledge");
    await manager.tap("Regulator told");
    await manager.tap("By phone");
    await manager.type("Their reference", "OH-55123");
    await manager.tap("Add to the report");
    await expect(supervisor.text(/Reference OH-55123/)).toBeVisible();
    await manager.tap("Sign off");
    await manager.tap("Close this case");
    await manager.tap("Close the case");
    await expect(supervisor.text(/^Closed by Maggie Doyle/)).toBeVisible();
  });

  await test.step("an auditor is shown what was done", async () => {
    const download = manager.page.waitForEvent("download");
    await manager.tap("Share as PDF");
    const page = await readFile(await (await download).path(), "utf8");
    expect(page).toMatch(
      /Tomas Vega.*29 CFR 1904\.39.*Admitted to hospital.*OH-55123.*Acknowledged.*Signed off.*Closed/s,
    );
  });
});
