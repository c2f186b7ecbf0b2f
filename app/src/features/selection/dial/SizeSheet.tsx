import { useState, type ReactNode } from 'react';
import { Button } from '../../../ui/Button';
import { figure } from '../../../ui/figure';
import { Sheet } from '../../../ui/Sheet';
import { TextField } from '../../../ui/TextField';
import type { EditorSheetProps } from '../Overlays';
import { strings } from '../strings';

/** `digits` were typed on the dial, and opened the sheet. */
export function SizeSheet({ digits, editor, ...sheet }: EditorSheetProps & { digits: string }): ReactNode {
  const [text, setText] = useState(digits);
  const [error, setError] = useState<string | null>(null);

  function submit(): void {
    const size = Number(text.replaceAll(',', ''));
    if (!Number.isInteger(size) || size < 1) return setError(strings.size.invalid);
    sheet.onClose();
    editor.edit({ kind: 'size', size });
  }

  return (
    <Sheet {...sheet} title={strings.size.question} footer={<Button label={strings.size.set} onPress={submit} />}>
      <TextField
        label={strings.size.field(editor.total)}
        value={text}
        placeholder={figure(editor.size)}
        error={error}
        inputMode="numeric"
        autoFocus
        onChangeText={setText}
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
