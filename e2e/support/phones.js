import { test as base, expect } from "@playwright/test";
import { LOGINS, PASSWORD } from "../../dev/demo/logins.js";

const CONTROLS = ["button", "radio", "menuitem", "tab"];

function phoneOn(page) {
  const inFront = (locator) => locator.filter({ visible: true });
  const control = (name) =>
    inFront(
      CONTROLS.map((role) => page.getByRole(role, { name, exact: true })).reduce((all, one) =>
        all.or(one),
      ),
    );

  return {
    page,
    control,
    text: (text) => inFront(page.getByText(text, { exact: true })).first(),
    tap: (name) => control(name).first().click(),
    type: (label, text) => inFront(page.getByLabel(label, { exact: true })).fill(text),
    goBack: () => inFront(page.getByLabel(/back$/)).click(),
    loseSignal: () => page.getByLabel("No signal").check(),
    regainSignal: () => page.getByLabel("No signal").uncheck(),
  };
}

/** `phoneOf(role)` gives a phone of its own on which that demo user has signed in. */
export const test = base.extend({
  async phoneOf({ browser }, provide) {
    const contexts = [];
    const uncaught = [];

    await provide(async (role) => {
      const context = await browser.newContext();
      contexts.push(context);
      const phone = phoneOn(await context.newPage());
      phone.page.on("pageerror", (error) => uncaught.push(error));
      await phone.page.goto(process.env.PREVIEW_URL);
      await phone.tap("Use a password instead");
      await phone.type("E-mail address", LOGINS[role].email);
      await phone.type("Password", PASSWORD);
      await phone.tap("Sign in");
      await expect(phone.text("Everything is sent")).toBeVisible();
      return phone;
    });

    for (const context of contexts) await context.close();
    expect(uncaught).toEqual([]);
  },
});

/** Taps `label` on question `number`, once the editor has moved on to it. */
export async function answer(phone, number, label) {
  await expect(phone.text(String(number))).toBeVisible();
  await phone.tap(label);
  if (label === "No") await phone.tap("Next");
}
