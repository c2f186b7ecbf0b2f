import type { Store } from '@photo-cleaner/core/ports';
import { useCallback, useState, type ReactNode } from 'react';
import { acceptEntitlement } from '../../state/entitlementSlice';
import { useAppDispatch } from '../../state/hooks';
import { useAnnouncement } from '../../ui/announce';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { useAttempt } from '../../ui/useAttempt';
import { useLoad } from '../../ui/useLoad';
import { strings } from './strings';

export function Checkout({ store }: { store: Store }): ReactNode {
  const dispatch = useAppDispatch();
  const product = useLoad(useCallback(() => store.product(), [store]));
  const [note, setNote] = useState<string | null>(null);
  useAnnouncement(note);

  const attempts = {
    buy: useAttempt(async () => {
      const outcome = await store.purchase();
      if (outcome.kind === 'purchased') dispatch(acceptEntitlement(outcome.entitlement));
      if (outcome.kind === 'pending') setNote(strings.pending);
    }),
    restore: useAttempt(async () => {
      const entitlement = await store.restore();
      dispatch(acceptEntitlement(entitlement));
      if (!entitlement.isPro) setNote(strings.nothingToRestore);
    }),
  };
  const [asked, setAsked] = useState<keyof typeof attempts | null>(null);

  function ask(request: keyof typeof attempts): void {
    setAsked(request);
    setNote(null);
    if (product.status === 'failed') product.retry();
    attempts[request].run();
  }

  const { buy, restore } = attempts;
  const error = asked && attempts[asked].error;
  return (
    <>
      {!asked && product.status === 'failed' && (
        <Banner tone="problem" message={product.message} onRetry={product.retry} />
      )}
      {asked && error !== null && <Banner tone="problem" message={error} onRetry={() => ask(asked)} />}
      {note !== null && <Banner message={note} />}
      <Button
        label={strings.buy(product.status === 'done' ? product.value.price : undefined)}
        onPress={() => ask('buy')}
        isBusy={buy.isBusy}
        isDisabled={restore.isBusy}
      />
      <Button
        label={strings.restore}
        variant="plain"
        size="small"
        onPress={() => ask('restore')}
        isBusy={restore.isBusy}
        isDisabled={buy.isBusy}
      />
    </>
  );
}
