import type { AssetId } from '@photo-cleaner/core/model/photo';
import type { ReactNode } from 'react';
import { ShortcutsSheet } from '../../ui/keyboard/ShortcutsSheet';
import type { Shortcut } from '../../ui/keyboard/useShortcuts';
import { SizeSheet } from './dial/SizeSheet';
import type { GridControl } from './grid/useGrid';
import { SaveAlbumSheet } from './output/SaveAlbumSheet';
import { PinMenu } from './PinMenu';
import { SelectionViewer } from './SelectionViewer';
import type { Editor } from './useEditor';

/** What lies over the grid. There is one at a time. */
export type Overlay =
  { kind: 'menu' | 'viewer'; assetId: AssetId } | { kind: 'size'; digits: string } | { kind: 'album' | 'shortcuts' };

interface OverlaysProps {
  overlay: Overlay | null;
  onChange: (overlay: Overlay | null) => void;
  editor: Editor;
  grid: GridControl;
  shortcuts: readonly Shortcut[];
}

export function Overlays({ overlay, onChange, editor, grid, shortcuts }: OverlaysProps): ReactNode {
  const close = (): void => onChange(null);

  function leaveViewer(assetId: AssetId): void {
    close();
    grid.reveal({ assetId });
  }

  function resize(size: number | null): void {
    close();
    if (size !== null) editor.edit({ kind: 'size', size });
  }

  switch (overlay?.kind) {
    case 'menu':
      return (
        <PinMenu
          assetId={overlay.assetId}
          editor={editor}
          onView={() => onChange({ ...overlay, kind: 'viewer' })}
          onClosed={close}
        />
      );
    case 'viewer':
      return <SelectionViewer firstId={overlay.assetId} items={grid.items} editor={editor} onClose={leaveViewer} />;
    case 'size':
      return <SizeSheet digits={overlay.digits} size={editor.size} total={editor.total} onClosed={resize} />;
    case 'album':
      return <SaveAlbumSheet picks={editor} onClosed={close} />;
    case 'shortcuts':
      return <ShortcutsSheet shortcuts={shortcuts} isOpen onClose={close} />;
    default:
      return null;
  }
}
