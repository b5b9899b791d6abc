import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";

/** Takes over Android's Back button for as long as the component is mounted. */
export function useBackButton(onPress) {
  const handlePress = useEffectEvent(onPress);
  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, []);
}
