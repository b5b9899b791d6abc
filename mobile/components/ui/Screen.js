import { useState } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useBottomEdge, usePullToRefresh } from "../../hooks/useScreenFrame.js";
import { pageStyles } from "../../styles/page.js";
import { space } from "../../styles/theme.js";
import Dock from "./Dock.js";

// Room for the error or the counter under the field that has focus.
const CLEARANCE = 56;

/** A scrolling page. `header` stays above it, and `footer` is docked below it. */
export default function Screen({ header, footer, onRefresh, contentStyle, scrollRef, children }) {
  const bottom = useBottomEdge();
  const refreshControl = usePullToRefresh(onRefresh);
  const [dockHeight, setDockHeight] = useState(0);

  return (
    <View style={pageStyles.page}>
      {header}
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={dockHeight + CLEARANCE}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[
          pageStyles.content,
          !footer && { paddingBottom: space.lg + bottom.inset },
          contentStyle,
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <Dock
          bottom={bottom}
          onLayout={({ nativeEvent }) => setDockHeight(nativeEvent.layout.height)}
        >
          {footer}
        </Dock>
      )}
    </View>
  );
}
