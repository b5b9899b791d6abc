import * as SplashScreen from "expo-splash-screen";
import { Alert } from "react-native";
import { defineBackgroundSync } from "./backgroundSync.js";
import { basics } from "./basics.js";
import DatePicker from "./DatePicker.js";
import { openFiles } from "./files.js";
import { network } from "./network.js";
import PdfViewer from "./PdfViewer.js";
import { createPush } from "./push.js";
import { secrets } from "./secrets.js";
import { sharing } from "./sharing.js";

/** The real services. Call this at the top level of an entry, where a background task must be defined. */
export function createServices({ apiUrl }) {
  SplashScreen.preventAutoHideAsync();
  const services = {
    ...basics,
    apiUrl,
    openFiles,
    secrets,
    network,
    sharing,
    push: createPush(),
    alert: Alert.alert,
    hideSplash: SplashScreen.hide,
    DatePicker,
    PdfViewer,
  };
  services.scheduleBackgroundSync = defineBackgroundSync(services);
  return services;
}
