import { DefaultTheme, type Theme } from '@react-navigation/native';
import { colors } from '../config/theme';
import { useCompany } from '../hooks/useSession';

export const NO_HEADER = { headerShown: false };

const theme: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.brand, background: colors.page },
};

interface ContainerOptions {
  theme: Theme;
  documentTitle: { formatter(options?: { title?: string }): string };
}

export function useContainerOptions(): ContainerOptions {
  const company = useCompany()?.name ?? 'Learning';
  return { theme, documentTitle: { formatter: options => `${options?.title} · ${company}` } };
}
