import { defaultCurrency } from '@reef/core/money/currencies';
import { getLocales } from 'expo-localization';
import { useSettings } from '../settings';

export const useDefaultCurrency = () =>
  defaultCurrency(useSettings().currency, getLocales()[0]);
