import { useState, type ReactNode } from 'react';
import { Button } from '../../../ui/Button';
import { Sheet } from '../../../ui/Sheet';
import { TextField } from '../../../ui/TextField';
import { strings } from '../strings';

interface SizeSheetProps {
  /** What was typed before the sheet opened. */
  digits: string;
  size: number;
  total: number;
  /** Once the sheet has gone, so that Upgrade can open in its place. Null where the user gave up. */
  onClosed: (size: number | null) => void;
}

export function SizeSheet({ digits, size, total, onClosed }: SizeSheetProps): ReactNode {
  const [text, setText] = useState(digits);
  const [error, setError] = useState<string | null>(null);
  const [answer, setAnswer] = useState<number | null>();

  function submit(): void {
    const typed = Number(text.replaceAll(',', ''));
    if (Number.isInteger(typed) && typed >= 1) setAnswer(typed);
    else setError(strings.size.invalid);
  }

  return (
    <Sheet
      title={strings.size.question}
      isOpen={answer === undefined}
      onClose={() => setAnswer(answer ?? null)}
      onClosed={() => onClosed(answer ?? null)}
      footer={<Button label={strings.size.set} onPress={submit} />}
    >
      <TextField
        label={strings.size.field(total)}
        value={text}
        placeholder={strings.figure(size)}
        error={error}
        inputMode="numeric"
        autoFocus
        onChangeText={setText}
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
