import {
  BottomSheetBackdrop,
  BottomSheetFlatList,
  BottomSheetModal,
  BottomSheetTextInput,
} from "@gorhom/bottom-sheet";
import { comparable } from "@handrail/core/text.js";
import { useEffect, useRef, useState } from "react";
import { Keyboard, StyleSheet, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useBackButton } from "../../hooks/useBackButton.js";
import { colors, inputSurface, space, type } from "../../styles/theme.js";
import AppText from "../ui/AppText.js";
import IconButton from "../ui/IconButton.js";
import Inline from "../ui/Inline.js";
import Stack from "../ui/Stack.js";
import OptionRow from "./OptionRow.js";

const MOST_OPTIONS_WITHOUT_SEARCH = 12;
const SHARE_OF_SCREEN = 0.85;

const Backdrop = (props) => (
  <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />
);

/** A bottom sheet of options. It is mounted for as long as it is open. */
export default function OptionSheet({ title, header, options, value, onChoose, onClose }) {
  const sheet = useRef(null);
  const insets = useSafeAreaInsets();
  const tallest = useWindowDimensions().height * SHARE_OF_SCREEN;
  const [search, setSearch] = useState("");
  // A long list keeps its height while it is filtered, so that it does not jump under the thumb.
  const [isLong] = useState(options.length > MOST_OPTIONS_WITHOUT_SEARCH);

  useEffect(() => {
    Keyboard.dismiss();
    sheet.current.present();
  }, []);
  useBackButton(() => sheet.current.dismiss());

  function choose(option) {
    onClose();
    onChoose(option.value);
  }

  return (
    <BottomSheetModal
      ref={sheet}
      // Otherwise a screen reader sees the sheet as one element, and none of its options.
      accessible={false}
      onDismiss={onClose}
      backdropComponent={Backdrop}
      topInset={insets.top}
      enableDynamicSizing={!isLong}
      snapPoints={isLong ? [tallest] : undefined}
      maxDynamicContentSize={tallest}
    >
      <BottomSheetFlatList
        data={options.filter((option) => comparable(option.label).includes(comparable(search)))}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => (
          <OptionRow option={item} isChosen={item.value === value} onPress={() => choose(item)} />
        )}
        initialNumToRender={20}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom + space.lg }}
        ListHeaderComponent={
          <Stack gap="sm" style={styles.head}>
            <Inline>
              <AppText variant="title" role="heading" style={styles.title}>
                {title}
              </AppText>
              <IconButton icon="close" label="Close the list" tone="neutral" onPress={onClose} />
            </Inline>
            {header}
            {isLong && (
              <BottomSheetTextInput
                aria-label="Search"
                placeholder="Search"
                placeholderTextColor={colors.muted}
                autoCorrect={false}
                onChangeText={setSearch}
                style={styles.search}
              />
            )}
          </Stack>
        }
        ListEmptyComponent={
          <AppText tone="neutral" style={styles.head}>
            Nothing to show.
          </AppText>
        }
      />
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  head: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  title: { flex: 1 },
  search: { ...inputSurface, ...type.body, paddingHorizontal: space.md },
});
