import { useState, type ReactNode } from 'react';
import { usePlatform } from '../../../platform/PlatformContext';
import { selectAccess } from '../../../state/accessSlice';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { refreshLibrary } from '../../../state/library';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import { TextField } from '../../../ui/TextField';
import { toast } from '../../../ui/toast';
import { useAttempt } from '../../../ui/useAttempt';
import type { EditorSheetProps } from '../Overlays';
import { amendSelection } from '../selectionsSlice';
import { strings } from '../strings';

const words = strings.album;

export function SaveAlbumSheet({ editor, isOpen, onClose, onClosed }: EditorSheetProps): ReactNode {
  const { selection, chosen } = editor;
  const { library, access, kind } = usePlatform();
  const dispatch = useAppDispatch();
  const isLimited = useAppSelector(selectAccess) === 'limited';
  const [text, setText] = useState(selection.name);
  const name = text.trim();

  const saving = useAttempt(async () => {
    if (!name || isLimited || !isOpen) return;
    const album = await library.createAlbum(name, [...chosen]);
    dispatch(amendSelection(selection.id, { savedAlbumId: album.id }));
    dispatch(refreshLibrary());
    onClose();
    toast(words.done, words.holds(chosen.size, album.name));
  });

  return (
    <Sheet
      title={words.action}
      isOpen={isOpen}
      // It stays while saving, so that a failure has somewhere to show.
      onClose={() => saving.isBusy || onClose()}
      onClosed={onClosed}
      footer={
        <Button
          label={words.save(chosen.size)}
          isBusy={saving.isBusy}
          isDisabled={!name || isLimited}
          onPress={saving.run}
        />
      }
    >
      <TextField
        label={words.name}
        value={text}
        error={name ? null : words.unnamed}
        // A phone's keyboard would stand between the suggested name and one tap to accept it.
        autoFocus={kind === 'computer'}
        selectTextOnFocus
        onChangeText={setText}
        onSubmitEditing={saving.run}
      />
      {isLimited ? (
        <Banner
          message={words.needsFullAccess}
          actions={[{ label: words.openSettings, onPress: () => void access.openSettings() }]}
        />
      ) : (
        <Text variant="detail" color="secondary">
          {words.effect[kind]}
        </Text>
      )}
      {saving.error !== null && (
        <Banner tone="problem" title={words.failed} message={saving.error} onRetry={saving.run} />
      )}
    </Sheet>
  );
}
