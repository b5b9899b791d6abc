// Gaps in react-native-web that the app would otherwise have to know about.
import { BackHandler, TextInput } from "react-native";

// The bottom sheet's text input calls this on blur.
TextInput.State.currentlyFocusedInput ??= TextInput.State.currentlyFocusedField;

// A browser has no Back button to listen to, and react-native-web logs an error for each try.
BackHandler.addEventListener = () => ({ remove() {} });
