import { MIXES } from '@photo-cleaner/core/model/options';
import { diversityOf } from '@photo-cleaner/core/selection/picker';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { selectLimits } from '../../../state/entitlementSlice';
import { useAppSelector } from '../../../state/hooks';
import { MIX_OPTIONS } from '../../../ui/options';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { Text } from '../../../ui/Text';
import { space } from '../../../ui/theme';
import { useHasLargeText } from '../../../ui/useLayout';
import { Dial } from '../dial/Dial';
import { strings } from '../strings';
import type { Editor } from '../useEditor';
import { SizeSteps } from './SizeSteps';
import { Slider } from './Slider';

/** Where the thumb waits under the Story mix, which has no weight. */
const MIDDLE = 50;

function Diversity({ editor }: { editor: Editor }): ReactNode {
  const diversity = diversityOf(editor.selection);
  return (
    <View style={styles.diversity}>
      <Text aria-hidden variant="caption" color="secondary">
        {strings.diversity}
      </Text>
      <Slider
        label={strings.diversity}
        value={diversity ?? MIDDLE}
        spokenValue={String(diversity ?? strings.diversityUnset)}
        onChange={(value) => editor.edit({ kind: 'diversity', diversity: value })}
      />
      <Text aria-hidden variant="caption" isStrong style={styles.weight}>
        {diversity ?? '–'}
      </Text>
    </View>
  );
}

/** All that decides the picks, but for the pins. */
export function Controls({ editor, onType }: { editor: Editor; onType: (digits: string) => void }): ReactNode {
  const { hasDiversitySlider } = useAppSelector(selectLimits);
  const hasLargeText = useHasLargeText();
  const { selection, size, total, edit } = editor;
  const sizing = { size, total, onChange: (wanted: number) => edit({ kind: 'size', size: wanted }) };
  return (
    <View style={styles.controls}>
      <View style={[styles.rows, !hasDiversitySlider && styles.airy, hasLargeText && styles.fullWidth]}>
        <SegmentedControl
          label={strings.mix}
          options={MIXES}
          labelOf={(mix) => MIX_OPTIONS[mix].label}
          value={selection.diversity === null ? selection.mix : null}
          onChange={(mix) => edit({ kind: 'mix', mix })}
        />
        {hasDiversitySlider && <Diversity editor={editor} />}
        <SizeSteps {...sizing} />
      </View>
      <Dial {...sizing} onType={onType} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center', gap: space.sm },
  rows: { flexGrow: 1, flexBasis: 200 },
  airy: { gap: space.md },
  fullWidth: { flexBasis: '100%', gap: space.sm },
  diversity: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingHorizontal: space.sm },
  weight: { minWidth: 24, textAlign: 'right' },
});
