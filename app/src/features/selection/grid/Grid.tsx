import { FlashList } from '@shopify/flash-list';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../../ui/States';
import { Text } from '../../../ui/Text';
import { sizes, space } from '../../../ui/theme';
import { standingOf } from '../standing';
import { strings } from '../strings';
import type { Editor } from '../useEditor';
import { useWorkspaceLayout } from '../useWorkspaceLayout';
import { isPhoto, type GridItem, type HeadingItem, type PhotoItem } from './gridItems';
import { Tile } from './Tile';
import type { GridControl } from './useGrid';

interface GridProps {
  grid: GridControl;
  editor: Editor;
  width: number;
  header: ReactNode;
  onPress: (tile: PhotoItem) => void;
  onLongPress: (tile: PhotoItem) => void;
}

function Heading({ item }: { item: HeadingItem }): ReactNode {
  return (
    <View style={styles.heading}>
      <Text heading={2} variant="headline">
        {item.title}
      </Text>
      <Text variant="detail" color="secondary">
        {item.detail}
      </Text>
    </View>
  );
}

export function Grid({ grid, editor, width, header, onPress, onLongPress }: GridProps): ReactNode {
  const { list, items, columns, cursor, isKeyed } = grid;
  const restingCursor = useWorkspaceLayout().isSplit ? 'marked' : 'unmarked';
  // A tile's layout effect runs before this one, so it still finds the picks as they were before an edit.
  const lastDrawn = useRef(editor);
  useEffect(() => {
    lastDrawn.current = editor;
  });

  function renderItem({ item }: { item: GridItem }): ReactElement {
    if (!isPhoto(item)) return <Heading item={item} />;
    return (
      <Tile
        item={item}
        editor={editor}
        side={width / columns}
        cursor={item !== cursor.tile ? 'elsewhere' : isKeyed ? 'focused' : restingCursor}
        hasJustChanged={() => standingOf(item.assetId, lastDrawn.current) !== standingOf(item.assetId, editor)}
        onPress={() => onPress(item)}
        onLongPress={() => onLongPress(item)}
      />
    );
  }

  return (
    <FlashList
      ref={list}
      data={items}
      numColumns={columns}
      renderItem={renderItem}
      keyExtractor={keyOf}
      getItemType={typeOf}
      overrideItemLayout={spanHeadings}
      maintainVisibleContentPosition={FREE_TO_SHIFT}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={<EmptyState icon={CircleCheck} title={strings.allChosen} />}
      style={styles.list}
    />
  );
}

/** Holding the first visible photo in place would scroll the grid at each turn of the dial. */
const FREE_TO_SHIFT = { disabled: true };
const keyOf = (item: GridItem): string => item.key;
const typeOf = (item: GridItem): string => (isPhoto(item) ? 'photo' : 'heading');

function spanHeadings(layout: { span?: number }, item: GridItem, _: number, columns: number): void {
  layout.span = isPhoto(item) ? 1 : columns;
}

const styles = StyleSheet.create({
  // The last column's gap falls off the edge.
  list: { marginRight: -sizes.gridGap },
  header: { marginRight: sizes.gridGap },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.sm,
    paddingHorizontal: space.md,
    paddingTop: space.lg,
    paddingBottom: space.sm,
  },
});
