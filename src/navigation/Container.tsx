import {
  DefaultTheme,
  NavigationContainer,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import { useMemo, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../theme';

type ContainerProps<Params extends ParamListBase> = ComponentProps<
  typeof NavigationContainer<Params>
> & {
  paths: LinkingOptions<Params>['config'];
};

/** The session takes those, and shows their screen itself. */
const isNotSignInLink = (url: string) => !url.includes('/sign-in');

export function Container<Params extends ParamListBase>({
  paths,
  ...props
}: ContainerProps<Params>) {
  const { t } = useTranslation();
  const { scheme, colors } = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.page },
    }),
    [scheme, colors],
  );
  const linking = useMemo(
    () => ({ prefixes: ['celerate://'], config: paths, filter: isNotSignInLink }),
    [paths],
  );
  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      documentTitle={{
        formatter: options => t('navigation.windowTitle', { screen: options?.title }),
      }}
      {...props}
    />
  );
}
