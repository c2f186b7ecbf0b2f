import { forgetKeeps } from '@photo-cleaner/core/cleanup/keeps';
import { MIXES, STRICTNESSES } from '@photo-cleaner/core/model/options';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { usePlatform } from '../../platform/PlatformContext';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { changeSetting, selectSettings } from '../../state/settingsSlice';
import { Group } from '../../ui/Group';
import { MIX_OPTIONS, STRICTNESS_OPTIONS } from '../../ui/options';
import { ChoiceRow, Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { ProStatus } from '../upgrade/ProStatus';
import { ConfirmedRow } from './ConfirmedRow';
import { strings } from './strings';

export function SettingsScreen(): ReactNode {
  const { cache, storage } = usePlatform();
  const dispatch = useAppDispatch();
  const { defaultMix, defaultStrictness } = useAppSelector(selectSettings);
  return (
    <Screen title={strings.title}>
      <ProStatus />
      <Group title={strings.defaultMix} role="radiogroup">
        {MIXES.map((mix) => (
          <ChoiceRow
            key={mix}
            {...MIX_OPTIONS[mix]}
            isChosen={mix === defaultMix}
            onPress={() => dispatch(changeSetting('defaultMix', mix))}
          />
        ))}
      </Group>
      <Group title={strings.defaultStrictness} role="radiogroup">
        {STRICTNESSES.map((strictness) => (
          <ChoiceRow
            key={strictness}
            {...STRICTNESS_OPTIONS[strictness]}
            isChosen={strictness === defaultStrictness}
            onPress={() => dispatch(changeSetting('defaultStrictness', strictness))}
          />
        ))}
      </Group>
      <Group title={strings.storedData}>
        <ConfirmedRow words={strings.resetCache} action={() => cache.clear()} />
        <ConfirmedRow words={strings.forgetKeeps} action={() => forgetKeeps(storage)} />
      </Group>
      <Group title={strings.about}>
        <Row icon={ShieldCheck} {...strings.privacy} />
        <Row icon={MapPin} {...strings.placeNames} />
      </Group>
    </Screen>
  );
}
