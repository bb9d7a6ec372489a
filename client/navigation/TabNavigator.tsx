import {
  BottomTabBarHeightCallbackContext,
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import User from 'lucide-react-native/icons/user';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Icon, Row, Touchable } from '@/components/ui';
import { MAX_CONTENT_WIDTH } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useColors';
import { LogbookScreen } from '@/screens/logbook/LogbookScreen';
import { ProfileScreen } from '@/screens/profile/ProfileScreen';
import { ProgressScreen } from '@/screens/progress/ProgressScreen';
import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

const TABS = [
  { name: 'Logbook', key: 'logbook', icon: BookOpen, component: LogbookScreen },
  { name: 'Progress', key: 'progress', icon: ChartNoAxesColumn, component: ProgressScreen },
  { name: 'Profile', key: 'profile', icon: User, component: ProfileScreen },
] as const;

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  return (
    <Row
      role="tablist"
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
      justify="center"
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {TABS.map(({ name, key, icon }, index) => {
        const isSelected = state.index === index;
        const color = isSelected ? 'accent' : 'textSecondary';
        const label = t(`common.tabs.${key}`);
        return (
          <Touchable
            key={key}
            role="tab"
            aria-selected={isSelected}
            label={label}
            onPress={() => {
              navigation.emit({
                type: 'tabPress',
                target: state.routes[index]?.key,
                canPreventDefault: true,
              });
              navigation.navigate(name);
            }}
            style={styles.tab}
            testID={`tab-${key}`}
          >
            <Icon icon={icon} color={color} size={24} />
            <AppText variant={isSelected ? 'captionStrong' : 'caption'} color={color}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

export function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  tab: {
    flex: 1,
    maxWidth: MAX_CONTENT_WIDTH / TABS.length,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
}));
