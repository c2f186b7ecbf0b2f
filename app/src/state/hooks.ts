import { useIsFocused } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import type { AppDispatch, RootState } from './store';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

/** Keeps its last value while another screen is in front, so that work there does not redraw this one. */
export function useSelectorInFront<Value>(selector: (state: RootState) => Value): Value {
  const isInFront = useIsFocused();
  return useAppSelector(selector, (before, after) => !isInFront || before === after);
}
