import type { AssetId } from '@photo-cleaner/core/model/photo';
import { useState, type ReactNode } from 'react';
import { Viewer } from '../viewer/Viewer';
import { shownOf } from './actions';
import { isPhoto, type GridItem } from './grid/gridItems';
import type { Editor } from './useEditor';

interface SelectionViewerProps {
  firstId: AssetId;
  items: readonly GridItem[];
  editor: Editor;
  onClose: (lastId: AssetId) => void;
}

/** Walks the grid as it was on opening, so that a cut does not pull the photo out from under the user. */
export function SelectionViewer({ firstId, items, editor, onClose }: SelectionViewerProps): ReactNode {
  const [walked] = useState(() => items.filter(isPhoto).map(({ assetId }) => assetId));
  const [wantedId, setWantedId] = useState(firstId);
  const ids = walked.filter((id) => editor.picker.find(id));
  const assetId = editor.picker.find(wantedId) ? wantedId : ids[0];
  if (assetId === undefined) return null;

  const shown = shownOf(assetId, editor);
  return (
    <Viewer ids={ids} shown={shown} history={editor.history} onShow={setWantedId} onClose={() => onClose(assetId)} />
  );
}
