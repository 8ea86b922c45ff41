import {memo, type Ref, useImperativeHandle, useRef} from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  type TextInputKeyPressEvent,
  View,
} from 'react-native';

import IconAction from '../../components/icon-action';
import {useFormat} from '../../context/language-provider';
import {layout, paint} from '../../styles';
import {useJournalTheme} from '../../themes/theme';
import MicButton from './dictation/mic-button';
import SentencePreview from './sentence-preview';
import UndoBar from './undo-bar';
import {useComposer} from './use-composer';

export interface ComposerHandle {
  offer(sentence: string): void;
}

interface Props {
  onSent(): void;
  /** While searching. It stays mounted, and so keeps what was typed. */
  hidden: boolean;
  ref: Ref<ComposerHandle>;
}

const Composer = ({onSent, hidden, ref}: Props) => {
  const {t} = useFormat();
  const {colors, fonts} = useJournalTheme();
  const input = useRef<TextInput>(null);
  const {text, setText, append, send, sent, undo, forgetSent} =
    useComposer(onSent);
  const focus = (): void => input.current?.focus();
  useImperativeHandle(ref, () => ({offer: append}));
  // react-native-web would blur the field in order to submit it.
  const sendOnEnter = (event: TextInputKeyPressEvent): void => {
    const {key, shiftKey} = event.nativeEvent as {
      key: string;
      shiftKey?: boolean;
    };
    if (Platform.OS === 'web' && key === 'Enter' && !shiftKey) {
      event.preventDefault();
      send();
    }
  };
  const sentence = text.trim();
  return (
    <View style={hidden && styles.hidden}>
      {sentence ? (
        <SentencePreview text={sentence} />
      ) : (
        sent && <UndoBar entry={sent} onUndo={undo} onExpire={forgetSent} />
      )}
      <View style={styles.line}>
        <View style={[styles.box, paint.fill(colors.surfaceVariant)]}>
          <TextInput
            multiline
            ref={input}
            value={text}
            onChangeText={setText}
            submitBehavior="submit"
            onSubmitEditing={send}
            onKeyPress={sendOnEnter}
            enterKeyHint="send"
            aria-label={t('chat.inputLabel')}
            placeholder={t('chat.placeholder')}
            placeholderTextColor={colors.onSurfaceVariant}
            testID="chat-input"
            style={[
              fonts.bodyLarge,
              layout.bareInput,
              styles.input,
              paint.ink(colors.onSurface),
            ]}
          />
          <MicButton onText={append} onUseKeyboard={focus} />
        </View>
        <IconAction
          icon="arrow-up"
          label={t('chat.send')}
          color={colors.onPrimary}
          background={colors.primary}
          onPress={send}
          testID="chat-send"
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  hidden: {display: 'none'},
  line: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 8,
    paddingHorizontal: 12,
    paddingTop: 4,
    paddingBottom: 8,
  },
  box: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    borderRadius: 22,
  },
  input: {
    minHeight: 44,
    maxHeight: 140,
    paddingLeft: 16,
    paddingTop: 10,
    paddingBottom: 10,
  },
});

export default memo(Composer);
