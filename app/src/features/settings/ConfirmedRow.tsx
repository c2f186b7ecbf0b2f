import { useState, type ReactNode } from 'react';
import { Banner } from '../../ui/Banner';
import { Dialog } from '../../ui/Dialog';
import { Row } from '../../ui/Row';
import { toast } from '../../ui/toast';
import { useAttempt } from '../../ui/useAttempt';

interface ConfirmedRowProps {
  words: Record<'label' | 'question' | 'message' | 'confirm' | 'done', string>;
  action: () => Promise<void>;
}

/** A row that asks before it acts. After a failure the question stays open, with the cause. */
export function ConfirmedRow({ words, action }: ConfirmedRowProps): ReactNode {
  const [isAsking, setIsAsking] = useState(false);
  const attempt = useAttempt(async () => {
    await action();
    setIsAsking(false);
    toast(words.done);
  });

  function ask(): void {
    attempt.clearError();
    setIsAsking(true);
  }

  return (
    <>
      <Row label={words.label} tone="accent" onPress={ask} />
      <Dialog
        title={words.question}
        message={words.message}
        isOpen={isAsking}
        onClose={() => setIsAsking(false)}
        confirm={{ label: words.confirm, onPress: attempt.run, isBusy: attempt.isBusy }}
      >
        {attempt.error !== null && <Banner tone="problem" message={attempt.error} />}
      </Dialog>
    </>
  );
}
