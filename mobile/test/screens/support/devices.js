import { TextInput, View } from "react-native";

const done = async () => {};

function createCache() {
  const items = new Map();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => items.set(key, value),
    getAllKeys: async () => [...items.keys()],
    multiRemove: async (keys) => keys.forEach((key) => items.delete(key)),
  };
}

function DatePicker({ onChange }) {
  return <TextInput aria-label="Date picker" onChangeText={(text) => onChange(new Date(text))} />;
}

function PdfViewer({ uri }) {
  return <View accessible aria-label="PDF pages" uri={uri} />;
}

/** Stand-ins for what only a real phone has. They record what the app asks of them on `phone`. */
export function createDevices(phone) {
  return {
    cache: createCache(),
    alert: (title, message, buttons) => phone.alerts.push({ title, message, buttons }),
    network: {
      onChange(listener) {
        phone.onNetworkChange = listener;
        return done;
      },
    },
    camera: {
      requestAccess: async () => !phone.denied.includes("camera"),
      takePhoto: async () => phone.takePhoto(),
      choosePhoto: async () => phone.takePhoto(),
      recoverPhoto: async () => null,
    },
    location: {
      requestAccess: async () => !phone.denied.includes("location"),
      read: () => phone.readLocation(),
    },
    sharing: {
      sharePdf: async (pdf) => phone.shared.push(pdf),
      shareCsv: async (uri) => phone.shared.push(uri),
    },
    pickDocument: async () => phone.pickedDocument,
    dial: async (number) => phone.dialled.push(number),
    haptics: { tap: done, success: done, warning: done },
    openSettings: done,
    clearImageCache: done,
    hideSplash: done,
    scheduleBackgroundSync: done,
    DatePicker,
    PdfViewer,
  };
}
