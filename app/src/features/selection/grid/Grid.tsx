import type { AssetId } from '@photo-cleaner/core/model/photo';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useCallback, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LongList } from '../../../ui/LongList';
import { EmptyState } from '../../../ui/States';
import { Text } from '../../../ui/Text';
import { sizes, space } from '../../../ui/theme';
import { useWorkspaceLayout } from '../../../ui/workspace/useWorkspaceLayout';
import { reasonFor, standingOf, type Standing } from '../standing';
import { strings } from '../strings';
import type { Editor } from '../useEditor';
import { isPhoto, type GridItem, type HeadingItem } from './gridItems';
import { Tile } from './Tile';
import type { Target } from './useCursor';
import type { GridControl } from './useGrid';

interface GridProps {
  grid: GridControl;
  editor: Editor;
  width: number;
  header: ReactNode;
  footer: ReactElement;
  onPress: (tile: Target) => void;
  onLongPress: (assetId: AssetId) => void;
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

export function Grid({ grid, editor, width, header, footer, onPress, onLongPress }: GridProps): ReactNode {
  const { list, items, columns, cursor, isKeyed } = grid;
  const restingCursor = useWorkspaceLayout().isSplit ? 'marked' : 'unmarked';
  // A tile's layout effect runs before this one, so it still finds the picks as they were before an edit.
  const lastDrawn = useRef(editor);
  useEffect(() => {
    lastDrawn.current = editor;
  });

  const isChange = useCallback((id: AssetId, standing: Standing) => standing !== standingOf(id, lastDrawn.current), []);

  function renderItem({ item }: { item: GridItem }): ReactElement {
    if (!isPhoto(item)) return <Heading item={item} />;
    return (
      <Tile
        photo={editor.picker.find(item.assetId)!.judged.photo}
        kind={item.kind}
        standing={standingOf(item.assetId, editor)}
        reason={reasonFor(item.assetId, editor)}
        side={width / columns}
        cursor={item !== cursor.tile ? 'elsewhere' : isKeyed ? 'focused' : restingCursor}
        isChange={isChange}
        edit={editor.edit}
        onPress={onPress}
        onLongPress={onLongPress}
      />
    );
  }

  return (
    <LongList
      ref={list}
      data={items}
      numColumns={columns}
      renderItem={renderItem}
      keyExtractor={keyOf}
      getItemType={typeOf}
      overrideItemLayout={spanHeadings}
      maintainVisibleContentPosition={FREE_TO_SHIFT}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListFooterComponent={footer}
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
