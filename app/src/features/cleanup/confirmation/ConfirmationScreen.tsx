import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState, type ReactNode } from 'react';
import { useAppSelector } from '../../../state/hooks';
import { Button } from '../../../ui/Button';
import { Screen } from '../../../ui/Screen';
import { strings as common } from '../../../ui/strings';
import { Deleting } from '../Deleting';
import { DiscardButton } from '../DiscardButton';
import { NoReview } from '../NoReview';
import { selectCleanup, selectDeletion } from '../state/cleanupState';
import { marksOf, type Marks } from '../state/marks';
import { strings } from '../strings';
import { GoingGrid } from './GoingGrid';
import { Terms } from './Terms';
import { useDeletion } from './useDeletion';

const words = strings.confirmation;
const DOUBLE_TAP_MS = 500;

/** Delete lies where Continue did, so the second half of a double tap must not approve a list unseen. */
function useHasBeenSeen(marks: Marks): boolean {
  const [seen, setSeen] = useState<Marks>();
  useEffect(() => {
    const timer = setTimeout(() => setSeen(marks), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [marks]);
  return seen === marks;
}

function Confirmation({ marks }: { marks: Marks }): ReactNode {
  const { totals, sweep } = marks;
  const deletion = useAppSelector(selectDeletion);
  const isDeleting = deletion !== null;
  const { run, setback } = useDeletion(totals.isEstimated);
  const press = { onPress: run, isBusy: isDeleting, isDisabled: !useHasBeenSeen(marks) };

  const footer = (
    <>
      {deletion && <Deleting deletion={deletion} />}
      {totals.count === 0 ? (
        <Button {...press} label={words.finish} />
      ) : (
        <Button
          {...press}
          label={sweep.state === 'failed' ? common.retry : words.delete(totals)}
          icon={Trash}
          variant="danger"
        />
      )}
    </>
  );
  return (
    <Screen
      title={words.title}
      layout="fill"
      ground="photos"
      headerRight={!isDeleting && <DiscardButton />}
      footer={footer}
    >
      {/* The key takes the list back to its top, where the setback is told. */}
      <GoingGrid
        key={setback?.kind}
        marks={marks}
        header={<Terms totals={totals} setback={setback} />}
        isDeleting={isDeleting}
      />
    </Screen>
  );
}

export function ConfirmationScreen(): ReactNode {
  const marks = marksOf(useAppSelector(selectCleanup));
  return marks ? <Confirmation marks={marks} /> : <NoReview title={words.title} />;
}
