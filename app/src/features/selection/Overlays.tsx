import type { AssetId } from '@photo-cleaner/core/model/photo';
import { useState, type ReactNode } from 'react';
import { ShortcutsSheet } from '../../ui/keyboard/ShortcutsSheet';
import type { Shortcut } from '../../ui/keyboard/useShortcuts';
import type { OverlayProps } from '../../ui/Overlay';
import { SizeSheet } from './dial/SizeSheet';
import type { GridControl } from './grid/useGrid';
import { SaveAlbumSheet } from './output/SaveAlbumSheet';
import { PinMenu } from './PinMenu';
import { SelectionViewer } from './SelectionViewer';
import type { Editor } from './useEditor';

/** What lies over the grid. There is one at a time. */
export type Overlay =
  { kind: 'menu' | 'viewer'; assetId: AssetId } | { kind: 'size'; digits: string } | { kind: 'album' | 'shortcuts' };

export interface EditorSheetProps extends Pick<OverlayProps, 'isOpen' | 'onClose' | 'onClosed'> {
  editor: Editor;
}

interface OverlaysProps {
  overlay: Overlay;
  onChange: (overlay: Overlay | null) => void;
  editor: Editor;
  grid: GridControl;
  shortcuts: readonly Shortcut[];
}

export function Overlays({ overlay, onChange, editor, grid, shortcuts }: OverlaysProps): ReactNode {
  const [exit, setExit] = useState<{ from: Overlay; to: Overlay | null }>();
  const sheet = {
    editor,
    isOpen: exit?.from !== overlay,
    onClose: () => setExit({ from: overlay, to: null }),
    onClosed: () => onChange(exit?.to ?? null),
  };

  function leaveViewer(assetId: AssetId): void {
    onChange(null);
    grid.reveal({ assetId });
  }

  switch (overlay.kind) {
    case 'menu': {
      const viewer: Overlay = { ...overlay, kind: 'viewer' };
      return <PinMenu {...sheet} assetId={overlay.assetId} onView={() => setExit({ from: overlay, to: viewer })} />;
    }
    case 'viewer':
      return <SelectionViewer firstId={overlay.assetId} items={grid.items} editor={editor} onClose={leaveViewer} />;
    case 'size':
      return <SizeSheet {...sheet} digits={overlay.digits} />;
    case 'album':
      return <SaveAlbumSheet {...sheet} />;
    case 'shortcuts':
      return <ShortcutsSheet shortcuts={shortcuts} isOpen onClose={() => onChange(null)} />;
  }
}
