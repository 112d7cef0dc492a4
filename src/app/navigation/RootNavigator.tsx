import {
  DarkTheme,
  findFocusedRoute,
  NavigationContainer,
  type NavigationContainerRefWithCurrent,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackHeaderProps,
} from '@react-navigation/native-stack';
import { memo, useMemo, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../shared/components/Header';
import { useTheme } from '../../shared/context/theme';
import type { StackParamList } from '../../shared/navigation/routes';
import { SIGNED_IN_SCREENS, SIGNED_OUT_SCREENS } from './screens';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

interface RootNavigatorProps {
  isSignedIn: boolean;
  navigationRef?: NavigationContainerRefWithCurrent<StackParamList>;
  onRouteChange?: (routeName: string | undefined) => void;
}

function renderHeader({
  options,
  navigation,
  back,
}: NativeStackHeaderProps): ReactElement {
  return (
    <Header title={options.title ?? ''} onBack={back && navigation.goBack}>
      {options.headerRight?.({ canGoBack: !!back })}
    </Header>
  );
}

export const RootNavigator = memo(function StackNavigator({
  isSignedIn,
  navigationRef,
  onRouteChange,
}: RootNavigatorProps): ReactElement {
  const { t } = useTranslation();
  const { name: themeName, colors } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      dark: themeName === 'dark',
      fonts: DarkTheme.fonts,
      colors: { ...colors, card: colors.surface, notification: colors.danger },
    }),
    [themeName, colors],
  );
  const screens = isSignedIn ? SIGNED_IN_SCREENS : SIGNED_OUT_SCREENS;
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onStateChange={state =>
        onRouteChange?.(state && findFocusedRoute(state)?.name)
      }
    >
      <Stack.Navigator screenOptions={{ header: renderHeader }}>
        {isSignedIn && (
          <Stack.Screen
            name="Tabs"
            component={TabNavigator}
            options={{ headerShown: false }}
          />
        )}
        {screens.map(({ name, component, titleKey }) => (
          <Stack.Screen
            key={name}
            name={name as keyof StackParamList}
            component={component as ComponentType}
            options={{
              headerShown: !!titleKey,
              title: titleKey && t(titleKey),
            }}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
});
