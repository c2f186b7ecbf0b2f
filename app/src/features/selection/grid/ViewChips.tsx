import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Images from 'lucide-react-native/icons/images';
import Layers2 from 'lucide-react-native/icons/layers-2';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { figure } from '../../../ui/figure';
import { space } from '../../../ui/theme';
import { strings } from '../strings';
import { Chip } from './Chip';
import type { GridView, ViewOption } from './useGridView';

export function ViewChips({ view, othersCount }: { view: GridView; othersCount: number }): ReactNode {
  const switchOf = (option: ViewOption): { label: string; isOn: boolean; onPress: () => void } => ({
    label: strings.views[option],
    isOn: view.shows(option),
    onPress: () => view.toggle(option),
  });
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.chips}>
      <Chip {...switchOf('others')} label={`${strings.views.others} ${figure(othersCount)}`} icon={Images} />
      <Chip {...switchOf('groups')} icon={Layers2} isDisabled={view.shows('others')} />
      <Chip {...switchOf('sections')} icon={CalendarDays} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ chips: { paddingHorizontal: space.xs } });
