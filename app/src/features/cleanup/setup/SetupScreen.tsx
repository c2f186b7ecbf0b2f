import { CATEGORIES, SECTION_TITLES, STRICTNESSES, type Category, type Scope } from '@photo-cleaner/core/model/options';
import { DAY, deviceDay } from '@photo-cleaner/core/model/time';
import { useState, type ReactNode } from 'react';
import type { RouteProps } from '../../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { selectSettings } from '../../../state/settingsSlice';
import { Button } from '../../../ui/Button';
import { Dialog } from '../../../ui/Dialog';
import { Group } from '../../../ui/Group';
import { ONWARD_KEYS, useShortcuts } from '../../../ui/keyboard/useShortcuts';
import { STRICTNESS_OPTIONS } from '../../../ui/options';
import { ChoiceRow, SwitchRow } from '../../../ui/Row';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { LimitedAccessBanner } from '../../permission/LimitedAccessBanner';
import { ContinueReviewRow } from '../CleanupRows';
import { SECTION_ICONS } from '../sections';
import { selectDeletion, selectHasUnfinishedReview } from '../state/cleanupState';
import { startSweep } from '../state/sweeps';
import { strings } from '../strings';
import { ScopeGroup } from './ScopeGroup';

const words = strings.setup;
const DAYS_BACK_AT_FIRST = 30;

export function SetupScreen({ navigation }: RouteProps<'CleanupSetup'>): ReactNode {
  const dispatch = useAppDispatch();
  const hasReview = useAppSelector(selectHasUnfinishedReview);
  const isDeleting = useAppSelector((state) => selectDeletion(state) !== null);
  const [now] = useState(Date.now);
  const [scope, setScope] = useState<Scope>('all');
  const [fromDate, setFromDate] = useState(deviceDay(now - DAYS_BACK_AT_FIRST * DAY));
  const [strictness, setStrictness] = useState(useAppSelector(selectSettings).defaultStrictness);
  const [categories, setCategories] = useState<Category[]>([...CATEGORIES]);
  const [isAsking, setIsAsking] = useState(false);

  function run(): void {
    setIsAsking(false);
    dispatch(startSweep({ scope, fromDate: scope === 'fromDate' ? fromDate : null, strictness, categories }));
    navigation.navigate('Review', undefined, { pop: true });
  }

  function turn(changed: Category, isOn: boolean): void {
    setCategories(CATEGORIES.filter((category) => (category === changed ? isOn : categories.includes(category))));
  }

  const canRun = categories.length > 0 && !isDeleting;
  const askOrRun = hasReview ? () => setIsAsking(true) : run;
  useShortcuts([{ keys: ONWARD_KEYS, label: words.run, run: () => canRun && askOrRun() }]);

  const footer = (
    <>
      {categories.length === 0 && (
        <Text role="status" variant="detail" isCentered>
          {words.noCategory}
        </Text>
      )}
      <Button label={words.run} isDisabled={!canRun} onPress={askOrRun} />
    </>
  );
  return (
    <Screen title={words.title} footer={footer}>
      <LimitedAccessBanner />
      {hasReview && (
        <Group>
          <ContinueReviewRow />
        </Group>
      )}
      <ScopeGroup
        scope={scope}
        onScope={setScope}
        fromDate={fromDate}
        onFromDate={setFromDate}
        today={deviceDay(now)}
      />
      <Group title={words.strictness} role="radiogroup">
        {STRICTNESSES.map((option) => (
          <ChoiceRow
            key={option}
            {...STRICTNESS_OPTIONS[option]}
            isChosen={option === strictness}
            onPress={() => setStrictness(option)}
          />
        ))}
      </Group>
      <Group title={words.categories} note={words.promise}>
        {CATEGORIES.map((category) => (
          <SwitchRow
            key={category}
            icon={SECTION_ICONS[category]}
            label={SECTION_TITLES[category]}
            detail={words.categoryDetails[category]}
            isOn={categories.includes(category)}
            onChange={(isOn) => turn(category, isOn)}
          />
        ))}
      </Group>
      <Dialog
        title={words.replaceQuestion}
        message={words.replaceHelp}
        confirm={{ label: words.replace, onPress: () => isAsking && run() }}
        isOpen={isAsking}
        onClose={() => setIsAsking(false)}
      />
    </Screen>
  );
}
