import { ActivityIndicator, FlatList, View } from "react-native";
import { useBottomEdge, usePullToRefresh } from "../../hooks/useScreenFrame.js";
import { useRefresh } from "../../hooks/useSync.js";
import { pageStyles } from "../../styles/page.js";
import { colors, space } from "../../styles/theme.js";
import Dock from "./Dock.js";
import Loaded from "./Loaded.js";
import Stack from "./Stack.js";

/** A page that is one long list of a query's data. `header` scrolls with it; `footer` is docked. */
export default function ListScreen({
  query,
  items = query.data,
  keyOf = (item) => item.id,
  renderItem,
  header,
  empty,
  footer,
  onEndReached,
}) {
  const bottom = useBottomEdge();
  const refreshControl = usePullToRefresh(useRefresh());
  const loadNextPage = () =>
    query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage();

  return (
    <View style={pageStyles.page}>
      <FlatList
        data={items}
        keyExtractor={keyOf}
        renderItem={({ item, index }) => renderItem(item, index)}
        ListHeaderComponent={header ? <Stack>{header}</Stack> : null}
        ListEmptyComponent={<Loaded query={query}>{() => empty}</Loaded>}
        ListFooterComponent={
          query.isFetchingNextPage ? <ActivityIndicator color={colors.primary} /> : null
        }
        onEndReached={onEndReached ?? loadNextPage}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        automaticallyAdjustKeyboardInsets
        refreshControl={refreshControl}
        contentContainerStyle={[
          pageStyles.content,
          { gap: space.sm },
          !footer && { paddingBottom: space.lg + bottom.inset },
        ]}
      />
      {footer && <Dock bottom={bottom}>{footer}</Dock>}
    </View>
  );
}
