import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {Platform, Pressable, StyleSheet, View} from 'react-native';

import {useFormat} from '../context/language-provider';
import type {TabRoutes} from '../routes';
import {paint} from '../styles';
import {useJournalTheme} from '../themes/theme';
import Icon from './icon';
import Text from './text';

type Props = BottomTabBarProps;

const ICONS: Record<keyof TabRoutes, string> = {
  Chat: 'message-text',
  Categories: 'view-grid',
  Money: 'wallet',
  Timers: 'timer',
};

// VoiceOver has no word for a tab, and would not say that it can be pressed.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const TabBar = ({state, navigation, insets}: Props) => {
  const {t} = useFormat();
  const {colors} = useJournalTheme();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: colors.elevation.level2,
          paddingBottom: insets.bottom,
        },
      ]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const selected = index === state.index;
        const color = selected
          ? colors.onSecondaryContainer
          : colors.onSurfaceVariant;
        return (
          <Pressable
            key={route.key}
            role={TAB_ROLE}
            aria-selected={selected}
            aria-label={t(`common.tabs.${name}`)}
            onPress={() => navigation.navigate(name)}
            testID={`tab-${name.toLowerCase()}`}
            style={({pressed}) => [styles.tab, pressed && styles.pressed]}>
            <View
              style={[
                styles.indicator,
                selected && paint.fill(colors.secondaryContainer),
              ]}>
              <Icon
                source={selected ? ICONS[name] : `${ICONS[name]}-outline`}
                size={22}
                color={color}
              />
            </View>
            <Text
              variant="labelMedium"
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              style={paint.ink(color)}>
              {t(`common.tabs.${name}`)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {flexDirection: 'row'},
  tab: {flex: 1, alignItems: 'center', paddingVertical: 8, gap: 2},
  pressed: {opacity: 0.6},
  indicator: {
    paddingHorizontal: 18,
    paddingVertical: 4,
    borderRadius: 15,
    overflow: 'hidden',
  },
});

export default TabBar;
