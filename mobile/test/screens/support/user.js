// What a person does with the app: they press, type and read only what is on the screen.
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { readLatestCode } from "../../../../dev/standIns/mailer.js";
import { server } from "./app.js";

const CONTROLS = /button|radio|checkbox|menuitem|tab/;

export const see = async (text) => (await screen.findAllByText(text))[0];

export const gone = (text) => waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));

/** Of several controls with one name, the last is the one in front. */
export async function tap(name, role = CONTROLS) {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  // The handler's own promise is not awaited, since it may be waiting for an alert's answer.
  await act(async () => {
    fireEvent.press(controls.at(-1));
  });
}

export async function type(label, text) {
  const [input] = await screen.findAllByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

/** Opens a picker or a filter by its label, and chooses from its sheet. */
export async function choose(label, option) {
  await tap(new RegExp(`^${label}: `));
  await tap(option, "menuitem");
}

export async function pickDate(label, date) {
  await tap(new RegExp(`^${label}: `));
  await type("Date picker", date);
  await tap("Use this date");
}

export async function answerAlert(phone, choice) {
  await waitFor(() => expect(phone.alerts).not.toEqual([]));
  const { buttons } = phone.alerts.shift();
  await act(async () => buttons.find((button) => button.text === choice).onPress());
}

/** The header's Back button is native, so this sends the event that it would. */
export async function goBack() {
  const front = screen.UNSAFE_root.findAll((node) => node.props.onHeaderBackButtonClicked).at(-1);
  await act(async () => front.props.onHeaderBackButtonClicked());
}

export const openTab = (name) => tap(new RegExp(`^${name}(,|$)`));

export async function openFromMore(name) {
  await openTab("More");
  await tap(name);
}

export async function signInByCode(email) {
  await type("E-mail address", email);
  await tap("Send me a code");
  await see("Check your e-mail");
  await type("Digit of the code", await readLatestCode(server.mailFile, email));
  await tap("Sign in");
}

export async function startForm(templateName = "Yard check") {
  await tap("New form");
  await tap(templateName);
}

/** Answers from the first question on, stepping past any failing answer, which stays. */
export async function answer(template, ...labels) {
  for (const [index, label] of labels.entries()) {
    await screen.findByText(template.questions[index].text, { exact: false });
    await tap(label);
    if (label === "No") await tap("Next");
  }
}

const PHOTO_SIZE = { width: 400, height: 300 };

/** Drags a finger through `points` on the photo that is being annotated. */
export async function draw(...points) {
  const frames = await screen.findAllByTestId("photo-frame");
  fireEvent(frames.at(-1), "layout", { nativeEvent: { layout: PHOTO_SIZE } });
  const events = [
    { state: State.BEGAN, ...points[0] },
    ...points.map((point) => ({ state: State.ACTIVE, ...point })),
    { state: State.END, ...points.at(-1) },
  ];
  // The gesture takes up the new size only after the next turn of the event loop.
  await act(() => new Promise(setImmediate));
  await act(async () => fireGestureHandler(getByGestureTestId("draw"), events));
}
