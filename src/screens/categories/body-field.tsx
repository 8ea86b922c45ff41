import {useWatch} from 'react-hook-form';
import {Platform} from 'react-native';

import TextField from '../../components/fields/text-field';
import {useFormat} from '../../context/language-provider';
import type {Draft} from '../../domain/draft';

interface Props {
  placeholder: string;
}

const LEAST_LINES = 6;
const MOST_LINES = 16;
const LINE_LENGTH = 32;

const linesFor = (text: string): number =>
  Math.min(
    MOST_LINES,
    text
      .split('\n', MOST_LINES)
      .reduce(
        (sum, line) => sum + Math.ceil((line.length + 1) / LINE_LENGTH),
        1,
      ),
  );

/** Room to write at length. */
const BodyField = ({placeholder}: Props) => {
  const {t} = useFormat();
  const text = useWatch<Draft, 'text'>({name: 'text'});
  return (
    <TextField
      required
      multiline
      name="text"
      label={t('common.fields.text')}
      placeholder={placeholder}
      // A phone's field grows with its text, and a browser's does not.
      numberOfLines={
        Platform.OS === 'web'
          ? Math.max(LEAST_LINES, linesFor(text))
          : undefined
      }
    />
  );
};

export default BodyField;
