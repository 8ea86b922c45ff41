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

const BACK_ICON = Platform.OS === 'ios' ? 'chevron-left' : 'arrow-left';

const Screen = ({title, tab, actions, children}: Props) => {
  const {t} = useFormat();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    // Android draws edge to edge, so it no longer resizes for the keyboard either.
    <KeyboardAvoidingView behavior="padding" style={layout.fill}>
      <Appbar.Header mode="small" style={styles.bar}>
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
            maxFontSizeMultiplier={1.3}
            style={[styles.title, tab && styles.tabTitle]}>
            {title}
          </Text>
          {actions}
        </View>
      </Appbar.Header>
      <View
        style={[
          layout.fill,
          {marginLeft: insets.left, marginRight: insets.right},
          !tab && {marginBottom: insets.bottom},
        ]}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  bar: {height: 56},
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
