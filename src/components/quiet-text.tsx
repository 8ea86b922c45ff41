import {Text, type TextProps} from 'react-native-paper';

import {useJournalTheme} from '../themes/theme';

type Props = TextProps<never>;

const QuietText = ({style, variant = 'bodyMedium', ...text}: Props) => {
  const {colors} = useJournalTheme();
  return (
    <Text
      {...text}
      variant={variant}
      style={[{color: colors.onSurfaceVariant}, style]}
    />
  );
};

export default QuietText;
