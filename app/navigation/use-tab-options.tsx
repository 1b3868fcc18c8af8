import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import Heart from 'lucide-react-native/icons/heart';
import Rows3 from 'lucide-react-native/icons/rows-3';
import Settings2 from 'lucide-react-native/icons/settings-2';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../ui/Icon';
import { FONTS, RADIUS, SPACE } from '../ui/theme';
import { useColors } from '../ui/use-colors';
import type { TabRoutes } from './routes';

const TAB_ICONS: Record<keyof TabRoutes, LucideIcon> = {
  Today: Sunrise,
  Calendar: CalendarDays,
  Charts: ChartSpline,
  History: Rows3,
  Pregnancy: Heart,
  Settings: Settings2,
};

const TAB_BAR_HEIGHT = 62;

export function useTabOptions(): (name: keyof TabRoutes) => BottomTabNavigationOptions {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (name) => ({
    headerShown: false,
    freezeOnBlur: true,
    tabBarActiveTintColor: colors.accent,
    tabBarInactiveTintColor: colors.textMuted,
    tabBarLabelPosition: 'below-icon',
    tabBarAllowFontScaling: false,
    tabBarLabelStyle: styles.label,
    tabBarStyle: {
      height: TAB_BAR_HEIGHT + insets.bottom,
      paddingTop: SPACE.xs,
      backgroundColor: colors.surface,
      borderTopColor: colors.border,
    },
    tabBarIcon: ({ focused }) => (
      <View style={[styles.indicator, focused && { backgroundColor: colors.accentTint }]}>
        <Icon icon={TAB_ICONS[name]} color={focused ? 'accent' : 'textMuted'} />
      </View>
    ),
  });
}

const styles = StyleSheet.create({
  label: { fontFamily: FONTS.semiBold, fontSize: 11, lineHeight: 16, marginTop: SPACE.xxs },
  indicator: {
    width: 52,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
