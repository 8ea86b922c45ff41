import {type ReactNode, useEffect, useId} from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useStoreDispatch} from '../store/hooks';
import {sheetClosed, sheetOpened} from '../store/session';
import {layout, paint} from '../styles';
import {useJournalTheme} from '../themes/theme';
import ProblemNotice from './problem-notice';
import Text from './text';

interface Props {
  title: string;
  onDismiss?(): void;
  /** Buttons along the bottom. */
  actions?: ReactNode;
  /** With no side padding, for rows. */
  flush?: boolean;
  children?: ReactNode;
  testID?: string;
}

/**
 * A dialog, shown for as long as it is rendered. Unlike Paper's, it stays inside
 * the form that opened it, holds the focus, and keeps clear of the keyboard.
 */
const Sheet = ({title, onDismiss, actions, flush, children, testID}: Props) => {
  const {colors} = useJournalTheme();
  const {top, bottom} = useSafeAreaInsets();
  const dispatch = useStoreDispatch();
  const id = useId();
  useEffect(() => {
    dispatch(sheetOpened(id));
    return () => {
      dispatch(sheetClosed(id));
    };
  }, [dispatch, id]);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onDismiss}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[layout.fill, paint.fill(colors.backdrop)]}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onDismiss}
          style={StyleSheet.absoluteFill}
        />
        <View style={[styles.frame, {marginTop: top, marginBottom: bottom}]}>
          <View
            testID={testID}
            style={[styles.sheet, paint.fill(colors.elevation.level3)]}>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}>
              <Text role="heading" variant="titleLarge" style={styles.inset}>
                {title}
              </Text>
              <View style={!flush && [styles.inset, layout.stack]}>
                {children}
              </View>
            </ScrollView>
            {actions && <View style={styles.actions}>{actions}</View>}
          </View>
        </View>
        <ProblemNotice sheet={id} />
      </KeyboardAvoidingView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 16,
    pointerEvents: 'box-none',
  },
  sheet: {
    width: '97%',
    maxWidth: 350,
    maxHeight: '100%',
    borderRadius: 24,
    overflow: 'hidden',
  },
  content: {paddingTop: 20, paddingBottom: 8, gap: 12},
  inset: {paddingHorizontal: 16},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: 4,
    padding: 12,
  },
});

export default Sheet;
