import FilledCard from '../../components/filled-card';
import QuietText from '../../components/quiet-text';
import Text from '../../components/text';
import {useFormat} from '../../context/language-provider';
import {formatTime} from '../../domain/calendar';
import type {Entry} from '../../domain/records';

interface Props {
  entry: Entry;
}

const OriginalSentence = ({entry}: Props) => {
  const {t, date} = useFormat();
  return (
    <FilledCard>
      <QuietText variant="labelMedium">
        {t('editor.written', {
          day: date(entry.writtenOn, 'medium'),
          time: formatTime(entry.createdAt),
        })}
      </QuietText>
      <Text selectable variant="bodyLarge" testID="original-text">
        {entry.text}
      </Text>
    </FilledCard>
  );
};

export default OriginalSentence;
