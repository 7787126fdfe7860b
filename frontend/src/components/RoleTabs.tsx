import { Tabs } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../theme';
import { AppText } from './AppText';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';

const TAB_BAR_HEIGHT = 60;

interface RoleTab {
  /** The route file's name. */
  name: string;
  label: string;
  icon:
    | 'home'
    | 'receipt'
    | 'pricetags'
    | 'chatbubble'
    | 'person'
    | 'wallet'
    | 'restaurant'
    | 'stats-chart';
  badgeCount?: number;
}

export function RoleTabs({ tabs }: { tabs: RoleTab[] }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + bottom }],
      }}
    >
      {tabs.map(({ name, label, icon, badgeCount = 0 }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title: label,
            tabBarButtonTestID: `tab-${name}`,
            tabBarIcon: ({ focused }) => (
              <View>
                <Icon
                  name={focused ? icon : `${icon}-outline`}
                  size={23}
                  color={focused ? 'primary' : 'textSecondary'}
                />
                <CountBadge count={badgeCount} style={styles.badge} />
              </View>
            ),
            tabBarLabel: ({ focused }) => (
              <AppText
                variant="smallStrong"
                color={focused ? 'primary' : 'textSecondary'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.1}
                style={styles.label}
              >
                {label}
              </AppText>
            ),
          }}
        />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingTop: 2,
    borderTopColor: colors.outline,
    backgroundColor: colors.surface,
    elevation: 0,
  },
  badge: { position: 'absolute', top: -spacing.xs, right: -10 },
  label: { marginHorizontal: -spacing.xs, maxWidth: 96 },
});
