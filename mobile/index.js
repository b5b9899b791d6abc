import { registerRootComponent } from "expo";
import App from "./App.js";
import { createServices } from "./device/services.js";

const services = createServices({ apiUrl: process.env.EXPO_PUBLIC_API_URL.replace(/\/$/, "") });

registerRootComponent(() => <App services={services} />);
