import { useState, type ReactElement, type Ref } from "react";
import { FlatList, StyleSheet, useWindowDimensions, View, type FlatListProps } from "react-native";
import { spacing } from "../../theme";
import { usePagePadding } from "../layout/Screen";
import { useRoom } from "../layout/useRoom";

export type ItemListProps<Item> = Pick<
  FlatListProps<Item>,
  "refreshing" | "onRefresh" | "onScrollToIndexFailed"
> & {
  ref?: Ref<FlatList<Item>>;
  items: Item[] | undefined;
  renderItem: (item: Item, index: number) => ReactElement;
  columns?: 1 | 2;
  header?: ReactElement | null;
  footer?: ReactElement;
  empty: ReactElement | null;
};

/** A page of cards, in one column or two. Large text always gets one. */
export function ItemList<Item extends { id: string }>(props: ItemListProps<Item>) {
  const { items, renderItem, columns: wanted = 1, header, footer, empty, ...rest } = props;
  const columns = useRoom().isCramped ? 1 : wanted;
  const padding = usePagePadding();
  const room = useWindowDimensions().width - 2 * spacing.gutter;
  const cell = columns === 2 && { width: (room - spacing.gap) / 2 };
  const [isScrolled, setIsScrolled] = useState(false);

  return (
    <FlatList
      // A FlatList cannot change its number of columns.
      key={columns}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => <View style={cell}>{renderItem(item, index)}</View>}
      numColumns={columns}
      columnWrapperStyle={columns === 2 ? styles.gap : undefined}
      // Not `gap`: FlatList ignores that when it computes the height of unmounted rows.
      ItemSeparatorComponent={RowGap}
      contentContainerStyle={padding}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      ListEmptyComponent={empty}
      // Until the person scrolls, only the rows in view are mounted, so only their photos download.
      initialNumToRender={columns === 2 ? 4 : 6}
      windowSize={isScrolled ? 5 : 1}
      onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...rest}
    />
  );
}

function RowGap() {
  return <View style={styles.rowGap} />;
}

const styles = StyleSheet.create({
  gap: { gap: spacing.gap },
  rowGap: { height: spacing.gap },
  header: { paddingBottom: spacing.gap },
  footer: { paddingTop: spacing.gap },
});
