import {
  DarkTheme,
  DefaultTheme,
  type DocumentTitleOptions,
} from '@react-navigation/native';
import { useColours, useScheme } from '@/hooks/theme';

const documentTitle: DocumentTitleOptions = {
  formatter: (options) =>
    [options?.title, 'Reef Aquarium Manager'].filter(Boolean).join(' · '),
};

export function useContainerProps() {
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const colors = { ...base.colors, background: useColours().page };
  return { theme: { ...base, colors }, documentTitle };
}
