import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { memo, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Header } from '../../shared/components/Header';
import { Icon } from '../../shared/components/Icon';
import { IconButton } from '../../shared/components/IconButton';
import { useTheme } from '../../shared/context/theme';
import type { TabParamList } from '../../shared/navigation/routes';
import { SyncBanner } from '../../shared/sync/SyncBanner';
import { SyncIndicator } from '../../shared/sync/SyncIndicator';
import { TAB_ICONS, TAB_SCREENS } from './screens';
import { useMountedTabCount } from './useMountedTabCount';

const Tab = createBottomTabNavigator<TabParamList>();

/** Memoised because the navigator renders the header of every visited tab on each navigation. */
const TabHeader = memo(function TabHeaderContent({
  title = '',
  headerRight,
}: Pick<BottomTabNavigationOptions, 'title' | 'headerRight'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Header title={title}>
        {headerRight?.({ canGoBack: false })}
        <SyncIndicator />
        <IconButton
          icon="cog-outline"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      </Header>
      <SyncBanner />
    </>
  );
});

function createTabOptions(
  name: keyof TabParamList,
  label: string,
): BottomTabNavigationOptions {
  return {
    title: label,
    tabBarLabel: label,
    tabBarAccessibilityLabel: label,
    header: ({ options }) => (
      <TabHeader title={options.title} headerRight={options.headerRight} />
    ),
    tabBarIcon: ({ focused }) => (
      <Icon
        name={TAB_ICONS[name]}
        size={24}
        color={focused ? 'accentText' : 'secondaryText'}
      />
    ),
  };
}

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const { colors, scale, isLandscape } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const mountedTabCount = useMountedTabCount();
  return (
    <Tab.Navigator
      safeAreaInsets={{ left: 0, right: 0 }}
      screenOptions={({ route }) => ({
        ...createTabOptions(route.name, t(`common.tabs.${route.name}`)),
        tabBarActiveTintColor: colors.text,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarActiveBackgroundColor: colors.card,
        tabBarLabelPosition: isLandscape ? 'beside-icon' : 'below-icon',
        tabBarLabelStyle: {
          fontFamily: 'System',
          fontSize: 12 * scale,
          fontWeight: '600',
        },
        tabBarAllowFontScaling: false,
        tabBarIconStyle: { width: 28 * scale, height: 28 * scale },
        tabBarStyle: { height: (isLandscape ? 50 : 58) * scale + bottom },
      })}
    >
      {TAB_SCREENS.map(({ name, component, titleKey }, index) => (
        <Tab.Screen
          key={name}
          name={name as keyof TabParamList}
          component={component as ComponentType}
          options={{ headerShown: !!titleKey, lazy: index >= mountedTabCount }}
        />
      ))}
    </Tab.Navigator>
  );
}
