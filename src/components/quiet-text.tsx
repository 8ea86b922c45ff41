import {paint} from '../styles';
import {useJournalTheme} from '../themes/theme';
import Text, {type Props} from './text';

const QuietText = ({
  style,
  variant = 'bodyMedium',
  ...text
}: Partial<Props>) => {
  const {colors} = useJournalTheme();
  return (
    <Text
      {...text}
      variant={variant}
      style={[paint.ink(colors.onSurfaceVariant), style]}
    />
  );
};

export default QuietText;
