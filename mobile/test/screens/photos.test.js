import { act, screen } from "@testing-library/react-native";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { Path } from "react-native-svg";
import { to } from "../support/link.js";
import { openApp, workplace } from "./support/app.js";
import { answer, answerAlert, draw, see, startForm, tap, type } from "./support/user.js";

async function annotating() {
  const { worker, template } = await workplace();
  const phone = await openApp(worker);
  await startForm();
  await tap("Photo");
  await tap("Take a photo");
  await see("Annotate photo");
  return { phone, template };
}

test("the library is offered when the camera is denied", async () => {
  const phone = await openApp((await workplace()).worker, { denied: ["camera"] });
  await startForm();
  await tap("Photo");
  await tap("Take a photo");
  await answerAlert(phone, "Choose from library");
  expect(await see("Annotate photo")).toBeVisible();
});

test("Submit waits for a photo that is still being resized", async () => {
  const phone = await openApp((await workplace()).worker);
  phone.takePhoto = () => new Promise(() => {});
  await startForm();
  await tap("Photo");
  await tap("Take a photo");
  expect(await screen.findByRole("button", { name: "Submit", disabled: true })).toBeOnTheScreen();
});

test("Undo removes only the last mark", async () => {
  await annotating();
  await draw({ x: 10, y: 10 }, { x: 200, y: 200 });
  await tap("Draw");
  await draw({ x: 50, y: 50 }, { x: 60, y: 80 }, { x: 90, y: 90 });
  await screen.findByLabelText("Photo marked with: arrow, freehand");
  await tap("Undo");
  await tap("Save photo");
  expect(await screen.findByLabelText("Photo marked with: arrow")).toBeOnTheScreen();
});

test("a stroke follows the finger without the finished shapes being drawn again", async () => {
  await annotating();
  await draw({ x: 10, y: 10 }, { x: 200, y: 200 });
  const paths = () => screen.UNSAFE_getAllByType(Path).map((path) => path.props);
  const [finished] = paths();

  const { onBegin, onUpdate } = getByGestureTestId("draw").handlers;
  act(() => onBegin({ x: 50, y: 50 }));
  act(() => onUpdate({ x: 90, y: 90 }));

  expect(paths().map((props) => props === finished)).toEqual([true, false]);
});

test("a label that was typed but not placed is kept", async () => {
  await annotating();
  await tap("Label");
  await type("Type a label, then tap where it goes", "Crack");
  await tap("Save photo");
  expect(await screen.findByLabelText('Photo marked with: label "Crack"')).toBeOnTheScreen();
});

test("an eleventh photo is refused, counting those on other answers", async () => {
  const { phone, template } = await annotating();
  await tap("Save photo");
  await answer(template, "Yes", "Yes", "Yes");
  for (let count = 1; count < 10; count += 1) {
    await tap("Add a photo");
    await tap("Take a photo");
    await tap("Save photo");
  }
  await tap("Add a photo");
  expect(phone.alerts).toMatchObject([{ title: "All 10 photos are used" }]);
});

test("a photo whose upload failed is retried from the Outbox", async () => {
  const { phone, template } = await annotating();
  phone.link.when(to("/media"), () => ({ status: 413, data: "" }));
  await tap("Save photo");
  await answer(template, "Yes", "Yes", "Yes");
  await tap("Submit");
  await tap("1 item needs your attention");
  await see("Photo 1 of Yard check");

  phone.link.heal();
  await tap("Retry");

  expect(await see("Nothing is waiting")).toBeVisible();
});
