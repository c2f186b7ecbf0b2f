import { useState, type ReactNode } from 'react';
import { useAppDispatch } from '../../state/hooks';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { discardSweep } from './state/sweeps';
import { strings } from './strings';
import { useGoHome } from './useGoHome';

const words = strings.discard;

export function DiscardButton(): ReactNode {
  const dispatch = useAppDispatch();
  const goHome = useGoHome();
  const [step, setStep] = useState<'idle' | 'asking' | 'agreed'>('idle');

  function discard(): void {
    goHome();
    dispatch(discardSweep());
  }

  return (
    <>
      <Button label={words.action} variant="plain" size="small" onPress={() => setStep('asking')} />
      <Dialog
        title={words.question}
        message={words.help}
        confirm={{ label: words.confirm, onPress: () => setStep('agreed') }}
        isOpen={step === 'asking'}
        onClose={() => setStep('idle')}
        onClosed={() => step === 'agreed' && discard()}
      />
    </>
  );
}
