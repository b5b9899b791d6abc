import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { QueryClientProvider } from "@tanstack/react-query";
import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider as StoreProvider } from "react-redux";
import { Toaster } from "sonner-native";
import { createQueryClient } from "./context/queryClient.js";
import { ServicesContext } from "./context/ServicesContext.js";
import { SessionProvider } from "./context/SessionContext.js";
import { createStore } from "./context/store/store.js";
import Entrance from "./navigation/Entrance.js";

/** `services` is everything that touches the phone or the network: see device/services.js. */
export default function App({ services }) {
  const [store] = useState(createStore);
  const [queryClient] = useState(createQueryClient);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <StoreProvider store={store}>
              <QueryClientProvider client={queryClient}>
                <SessionProvider>
                  <BottomSheetModalProvider>
                    <StatusBar style="dark" />
                    <Entrance />
                  </BottomSheetModalProvider>
                </SessionProvider>
              </QueryClientProvider>
            </StoreProvider>
          </ServicesContext>
          <Toaster theme="light" position="bottom-center" offset={140} duration={2500} />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
