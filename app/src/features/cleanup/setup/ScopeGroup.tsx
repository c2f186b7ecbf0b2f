import { SCOPES, type Scope } from '@photo-cleaner/core/model/options';
import { dayText, deviceDay, type Day } from '@photo-cleaner/core/model/time';
import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { selectLimits } from '../../../state/entitlementSlice';
import { useAppSelector } from '../../../state/hooks';
import { selectSettings } from '../../../state/settingsSlice';
import { DateField } from '../../../ui/DateField';
import { Group } from '../../../ui/Group';
import { ChoiceRow, Row } from '../../../ui/Row';
import { strings } from '../strings';

const words = strings.setup;

interface ScopeGroupProps {
  scope: Scope;
  onScope: (scope: Scope) => void;
  fromDate: Day;
  onFromDate: (day: Day) => void;
  today: Day;
}

export function ScopeGroup({ scope, onScope, fromDate, onFromDate, today }: ScopeGroupProps): ReactNode {
  const navigation = useNavigation();
  const { cleanupDays } = useAppSelector(selectLimits);
  const { lastSweepAt } = useAppSelector(selectSettings);

  if (Number.isFinite(cleanupDays)) {
    return (
      <Group title={words.scope} note={words.freeNote(cleanupDays)}>
        <Row icon={Lock} label={words.freeScope(cleanupDays)} />
        <Row label={words.upgrade} tone="accent" hasChevron onPress={() => navigation.navigate('Upgrade')} />
      </Group>
    );
  }
  const lastSweep = lastSweepAt === null ? words.neverSwept : words.since(dayText(deviceDay(lastSweepAt)));
  return (
    <Group title={words.scope} role="radiogroup">
      {SCOPES.map((option) => (
        <ChoiceRow
          key={option}
          label={words.scopes[option]}
          detail={option === 'sinceLast' ? lastSweep : undefined}
          isChosen={option === scope}
          onPress={() => onScope(option)}
        />
      ))}
      {scope === 'fromDate' && <DateField label={words.from} value={fromDate} max={today} onChange={onFromDate} />}
    </Group>
  );
}
