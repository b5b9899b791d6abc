// The entry of the browser preview. It hands in a stand-in wherever the real service cannot run.
import "@expo/metro-runtime";
import "./standIns/reactNativeWeb.js";
import App from "@handrail/mobile/App.js";
import { basics } from "@handrail/mobile/device/basics.js";
import { registerRootComponent } from "expo";
import { alert } from "./standIns/alert.js";
import { DatePicker, PdfViewer } from "./standIns/components.js";
import { openFiles } from "./standIns/files.js";
import { createFakePush } from "./standIns/push.js";
import { sharing } from "./standIns/sharing.js";
import { http, network } from "./standIns/signal.js";

const services = {
  ...basics,
  apiUrl: `http://${window.location.hostname}:${process.env.EXPO_PUBLIC_API_PORT}`,
  http,
  network,
  openFiles,
  sharing,
  alert,
  DatePicker,
  PdfViewer,
  push: createFakePush(),
  secrets: {
    get: basics.cache.getItem,
    set: basics.cache.setItem,
    remove: basics.cache.removeItem,
  },
  dial: async (number) => alert(`A phone would dial ${number}`),
  hideSplash() {},
  scheduleBackgroundSync() {},
};

registerRootComponent(() => <App services={services} />);
