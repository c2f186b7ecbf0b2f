import type { Selection } from '@photo-cleaner/core/model/selection';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useAppDispatch } from '../../state/hooks';
import { Button } from '../../ui/Button';
import { Group } from '../../ui/Group';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { amendSelection, deleteSelection } from '../selection/selectionsSlice';
import { strings } from './strings';

export type Step = 'menu' | 'rename' | 'delete';

interface SelectionOptionsProps {
  selection: Selection;
  step: Step;
  isOpen: boolean;
  onStep: (step: Step) => void;
  onClose: () => void;
}

/** One sheet for every step, since iOS cannot present a second while the first is leaving. */
export function SelectionOptions({ selection, step, isOpen, onStep, onClose }: SelectionOptionsProps): ReactNode {
  const dispatch = useAppDispatch();
  const [typed, setTyped] = useState(selection.name);
  const name = typed.trim();
  const title = { menu: selection.name, rename: strings.rename, delete: strings.deleteQuestion }[step];

  function rename(): void {
    if (!name) return;
    dispatch(amendSelection(selection.id, { name }));
    onClose();
  }

  function remove(): void {
    dispatch(deleteSelection(selection.id));
    onClose();
  }

  return (
    <Sheet title={title} isOpen={isOpen} onClose={onClose}>
      {step === 'menu' && (
        <Group>
          <Row icon={Pencil} label={strings.rename} onPress={() => onStep('rename')} />
          <Row icon={Trash} label={strings.delete} tone="danger" onPress={() => onStep('delete')} />
        </Group>
      )}
      {step === 'rename' && (
        <>
          <TextField
            label={strings.name}
            value={typed}
            error={name ? null : strings.nameMissing}
            onChangeText={setTyped}
            onSubmitEditing={rename}
            autoFocus
            selectTextOnFocus
          />
          <Button label={strings.save} onPress={rename} isDisabled={!name} />
        </>
      )}
      {step === 'delete' && (
        <>
          <Text color="secondary">{strings.deleteHelp}</Text>
          <Button label={strings.deleteConfirm} variant="danger" onPress={remove} />
          <Button label={strings.cancel} variant="secondary" onPress={onClose} />
        </>
      )}
    </Sheet>
  );
}
