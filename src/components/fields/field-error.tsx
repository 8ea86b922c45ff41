import {StyleSheet} from 'react-native';

import {paint} from '../../styles';
import {useJournalTheme} from '../../themes/theme';
import Text from '../text';
import {useAnnouncement} from '../use-announcement';

interface Props {
  message?: string;
}

const FieldError = ({message}: Props) => {
  const {colors} = useJournalTheme();
  useAnnouncement(message);
  return message ? (
    <Text
      role="alert"
      variant="bodySmall"
      style={[styles.error, paint.ink(colors.error)]}>
      {message}
    </Text>
  ) : null;
};

const styles = StyleSheet.create({
  error: {paddingTop: 4, paddingHorizontal: 4},
});

export default FieldError;
