import { storedSize } from "@handrail/core/photos.js";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { Platform } from "react-native";

const JPEG_QUALITY = 0.8;
// iOS answers while its picker is still sliding away, and cannot present the annotator until then.
const PICKER_EXIT_MS = Platform.OS === "ios" ? 600 : 0;

/** Rendering turns the image upright, so its size is read from that and not from the picker. */
async function prepare(result) {
  const uri = result?.assets?.[0]?.uri;
  if (!uri) return null;

  const pickerHasLeft = new Promise((resolve) => setTimeout(resolve, PICKER_EXIT_MS));
  const context = ImageManipulator.manipulate(uri);
  const upright = await context.renderAsync();
  const resized = await context.resize(storedSize(upright)).renderAsync();
  const saved = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // Each of these holds a full bitmap outside the JavaScript heap.
  for (const held of [upright, resized, context]) held.release();
  await pickerHasLeft;
  return saved;
}

/** Each photo comes as `{ uri, width, height }`, in the cache, or as null if the user backs out. */
export const camera = {
  requestAccess: async () => (await ImagePicker.requestCameraPermissionsAsync()).granted,
  takePhoto: async () => prepare(await ImagePicker.launchCameraAsync()),
  // The system's picker needs no permission.
  choosePhoto: async () => prepare(await ImagePicker.launchImageLibraryAsync()),
  recoverPhoto: async () => prepare(await ImagePicker.getPendingResultAsync()),
};
