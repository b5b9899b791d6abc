import AsyncStorage from "@react-native-async-storage/async-storage";
import axios from "axios";
import { randomUUID } from "expo-crypto";
import { getDocumentAsync } from "expo-document-picker";
import * as Haptics from "expo-haptics";
import { Image } from "expo-image";
import { openDatabaseAsync } from "expo-sqlite";
import { Linking } from "react-native";
import { camera } from "./camera.js";
import { clock } from "./clock.js";
import { location } from "./location.js";

async function pickDocument() {
  const { assets } = await getDocumentAsync({
    type: ["application/pdf", "image/jpeg", "image/png", "image/webp"],
  });
  return assets?.[0] ?? null;
}

/** The services that need no setting up. */
export const basics = {
  http: axios,
  clock,
  newId: randomUUID,
  openSqlite: openDatabaseAsync,
  cache: AsyncStorage,
  camera,
  location,
  pickDocument,
  clearImageCache: () => Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]),
  dial: (number) => Linking.openURL(`tel:${number}`),
  openSettings: () => Linking.openSettings(),
  haptics: {
    tap: () => Haptics.selectionAsync(),
    success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
    warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  },
};
