import { useNavigation } from "@react-navigation/native";
import { useLayoutEffect } from "react";
import Inline from "./Inline.js";

/** Puts its children at the right of the screen's header. */
export default function HeaderButtons({ children }) {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({ headerRight: () => <Inline gap="xs">{children}</Inline> });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, children]);
  return null;
}
