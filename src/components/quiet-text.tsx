import {useJournalTheme} from '../themes/theme';
import Text, {type Props} from './text';

const QuietText = ({
  style,
  variant = 'bodyMedium',
  ...text
}: Partial<Props>) => {
  const {inks} = useJournalTheme();
  return <Text {...text} variant={variant} style={[inks.quiet, style]} />;
};

export default QuietText;
