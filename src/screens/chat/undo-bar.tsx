import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';

import ActionButton from '../../components/action-button';
import QuietText from '../../components/quiet-text';
import {useFormat} from '../../context/language-provider';
import type {Entry} from '../../domain/records';
import {layout} from '../../styles';

interface Props {
  entry: Entry;
  onUndo(): void;
  onExpire(): void;
}

const SHOWN_FOR_MS = 10_000;

const UndoBar = ({entry, onUndo, onExpire}: Props) => {
  const {t} = useFormat();
  useEffect(() => {
    const timeout = setTimeout(onExpire, SHOWN_FOR_MS);
    return () => clearTimeout(timeout);
  }, [entry, onExpire]);
  return (
    <View style={styles.bar}>
      <QuietText aria-live="polite" style={layout.fill}>
        {entry.question
          ? t('chat.kept')
          : t('chat.filed', {
              category: t(`common.categories.${entry.category}`),
            })}
      </QuietText>
      <ActionButton
        icon="undo"
        label={t('chat.undo')}
        onPress={onUndo}
        testID="chat-undo"
      />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 20,
    paddingRight: 8,
  },
});

export default UndoBar;
