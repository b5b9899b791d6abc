const element = (tag, properties) => Object.assign(document.createElement(tag), properties);

/** React Native's Alert.alert, as a dialog in the page. */
export function alert(title, message = "", buttons = [{ text: "OK" }]) {
  const dialog = element("dialog", {
    role: "alertdialog",
    oncancel: (event) => event.preventDefault(),
  });
  const toButton = ({ text, onPress }) =>
    element("button", {
      textContent: text,
      onclick() {
        dialog.remove();
        onPress?.();
      },
    });

  dialog.append(
    element("h2", { textContent: title }),
    element("p", { textContent: message }),
    ...buttons.map(toButton),
  );
  document.body.append(dialog);
  dialog.showModal();
}
