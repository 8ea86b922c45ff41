import {Linking} from 'react-native';

import ActionButton from '../../../components/action-button';
import QuietText from '../../../components/quiet-text';
import Sheet from '../../../components/sheet';
import {useFormat} from '../../../context/language-provider';
import LiveTranscript from './live-transcript';
import type {Dictating} from './use-dictation';

interface Props {
  dictation: Dictating;
  onUseKeyboard(): void;
}

interface Action {
  label: string;
  onPress(): void;
}

/** One dialog for every state, since iOS cannot swap one modal for another at once. */
const DictationOverlay = ({dictation, onUseKeyboard}: Props) => {
  const {t} = useFormat();
  const {transcript, failure, start, allowOnline, stop, close} = dictation;
  const cancel = {label: t('common.cancel'), onPress: close};
  const type = {label: t('device.dictation.type'), onPress: onUseKeyboard};
  const [lesser, main] = (
    {
      listening: [cancel, {label: t('device.dictation.stop'), onPress: stop}],
      unavailable: [cancel, type],
      'nothing-heard': [type, {label: t('common.retry'), onPress: start}],
      'needs-consent': [
        type,
        {label: t('device.dictation.allow'), onPress: allowOnline},
      ],
      denied: [
        {label: t('device.dictation.useKeyboard'), onPress: onUseKeyboard},
        {
          label: t('device.openSettings'),
          onPress: () => {
            close();
            Linking.openSettings();
          },
        },
      ],
    } satisfies Record<string, [Action, Action]>
  )[failure ?? 'listening'];

  return (
    <Sheet
      testID="dictation"
      title={t(
        failure
          ? `device.dictation.${failure}.title`
          : 'device.dictation.listening',
      )}
      // A stray tap must not lose what was said.
      onDismiss={transcript ? stop : close}
      actions={
        <>
          <ActionButton {...lesser} />
          <ActionButton {...main} mode="tonal" />
        </>
      }>
      {failure ? (
        <QuietText role="alert" variant="bodyLarge">
          {t(`device.dictation.${failure}.message`)}
        </QuietText>
      ) : (
        <LiveTranscript text={transcript ?? ''} />
      )}
    </Sheet>
  );
};

export default DictationOverlay;
