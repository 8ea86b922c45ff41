import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {KeyboardAvoidingView, Platform, StyleSheet, View} from 'react-native';
import {Appbar} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useFormat} from '../context/language-provider';
import {layout} from '../styles';
import IconAction from './icon-action';
import Text from './text';

interface Props {
  title: string;
  /** A tab's screen has no way back, and the tab bar keeps it clear of the home bar. */
  tab?: boolean;
  actions?: ReactNode;
  children: ReactNode;
}

const BAR_HEIGHT = 56;
const BAR_PADDING = 4;
const BACK_ICON = Platform.OS === 'ios' ? 'chevron-left' : 'arrow-left';

const Screen = ({title, tab, actions, children}: Props) => {
  const {t} = useFormat();
  const navigation = useNavigation();
  const {top, left, right, bottom} = useSafeAreaInsets();
  return (
    // Android draws edge to edge, so it no longer resizes for the keyboard either.
    <KeyboardAvoidingView behavior="padding" style={layout.fill}>
      {/* Appbar.Header would merge the whole theme with itself on every render. */}
      <Appbar
        safeAreaInsets={{
          top,
          left: left + BAR_PADDING,
          right: right + BAR_PADDING,
        }}
        style={{height: BAR_HEIGHT + top}}>
        <View style={styles.barContent}>
          {!tab && (
            <IconAction
              icon={BACK_ICON}
              label={t('common.back')}
              onPress={navigation.goBack}
              testID="back"
            />
          )}
          <Text
            role="heading"
            variant="titleLarge"
            numberOfLines={1}
            maxFontSizeMultiplier={1}
            style={[styles.title, tab && styles.tabTitle]}>
            {title}
          </Text>
          {actions}
        </View>
      </Appbar>
      <View
        style={[
          layout.fill,
          {marginLeft: left, marginRight: right},
          !tab && {marginBottom: bottom},
        ]}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  barContent: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 4,
  },
  title: {flex: 1, marginHorizontal: 4, fontSize: 20},
  tabTitle: {marginLeft: 12},
});

export default Screen;
