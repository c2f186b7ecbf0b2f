import { useNavigation, useRoute } from '@react-navigation/native';
import { useMemo } from 'react';
import type { RouteProps } from '../../../navigation/routes';

const OPTIONS = ['others', 'groups', 'sections'] as const;
export type ViewOption = (typeof OPTIONS)[number];

export interface GridView {
  shows: (option: ViewOption) => boolean;
  toggle: (option: ViewOption) => void;
}

/** What the grid shows. It is part of the address, so that a reload keeps it. */
export function useGridView(): GridView {
  const navigation = useNavigation<RouteProps<'Selection'>['navigation']>();
  const { show = '' } = useRoute<RouteProps<'Selection'>['route']>().params;
  return useMemo(() => {
    const shows = (option: ViewOption): boolean => show.split('.').includes(option);
    return {
      shows,
      toggle(toggled) {
        const options = OPTIONS.filter((option) => shows(option) !== (option === toggled));
        navigation.setParams({ show: options.join('.') || undefined });
      },
    };
  }, [navigation, show]);
}
