import {StyleSheet, View} from 'react-native';
import {Avatar} from 'react-native-paper';

import Text from '../../../components/text';
import {useFormat} from '../../../context/language-provider';
import {layout, paint, typography} from '../../../styles';
import {useJournalTheme} from '../../../themes/theme';

interface Props {
  text: string;
}

const LiveTranscript = ({text}: Props) => {
  const {t} = useFormat();
  const {colors} = useJournalTheme();
  return (
    <View style={[layout.centred, layout.stack]}>
      <Avatar.Icon
        aria-hidden
        icon="microphone"
        size={64}
        color={colors.onPrimary}
      />
      {/* Not a live region: a screen reader's voice would be dictated too. */}
      <Text
        variant="bodyLarge"
        testID="dictation-transcript"
        style={[
          styles.words,
          typography.centred,
          paint.ink(text ? colors.onSurface : colors.onSurfaceVariant),
        ]}>
        {text || t('device.dictation.prompt')}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  // Three lines, so that Stop stays under the thumb as words arrive.
  words: {minHeight: 72},
});

export default LiveTranscript;
