// The entry of a phone's dev build: the real services, pointed at the machine that runs Metro.
import App from "@handrail/mobile/App.js";
import { createServices } from "@handrail/mobile/device/services.js";
import { registerRootComponent } from "expo";
import Constants from "expo-constants";

const { hostname } = new URL(`http://${Constants.expoConfig.hostUri}`);
const services = createServices({
  apiUrl: `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT}`,
});

registerRootComponent(() => <App services={services} />);
