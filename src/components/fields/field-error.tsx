import {StyleSheet} from 'react-native';

import {useJournalTheme} from '../../themes/theme';
import Text from '../text';

interface Props {
  message?: string;
}

const FieldError = ({message}: Props) => {
  const {colors} = useJournalTheme();
  return message ? (
    <Text
      role="alert"
      variant="bodySmall"
      style={[styles.error, {color: colors.error}]}>
      {message}
    </Text>
  ) : null;
};

const styles = StyleSheet.create({
  error: {paddingTop: 4, paddingHorizontal: 4},
});

export default FieldError;
