import {Keyboard} from 'react-native';

import {afterDialog} from '../../../components/after-dialog';
import IconAction from '../../../components/icon-action';
import {useFormat} from '../../../context/language-provider';
import DictationOverlay from './dictation-overlay';
import {useDictation} from './use-dictation';

interface Props {
  /** Gives the transcript when dictation stops. */
  onText(text: string): void;
  /** Asks for the keyboard, whose own microphone is the way round a refusal. */
  onUseKeyboard(): void;
}

const MicButton = ({onText, onUseKeyboard}: Props) => {
  const {t} = useFormat();
  const dictation = useDictation(onText);
  return (
    <>
      <IconAction
        icon="microphone-outline"
        label={t('device.dictation.start')}
        onPress={() => {
          Keyboard.dismiss();
          dictation.start();
        }}
        testID="chat-mic"
      />
      {(dictation.transcript !== null || dictation.failure) && (
        <DictationOverlay
          dictation={dictation}
          onUseKeyboard={() => {
            dictation.close();
            afterDialog(onUseKeyboard);
          }}
        />
      )}
    </>
  );
};

export default MicButton;
