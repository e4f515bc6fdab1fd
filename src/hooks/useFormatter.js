import { useSelector } from 'react-redux';
import { getFormatter } from '../utils/formatter';
import { useServices } from './useRuntime';

export function useFormatter() {
  const units = useSelector(state => state.settings.units);
  return getFormatter(units, useServices().deviceLocale);
}
