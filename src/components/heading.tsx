import {StyleSheet, View} from 'react-native';

import {layout, paint, typography} from '../styles';
import {useJournalTheme} from '../themes/theme';
import QuietText from './quiet-text';
import Text from './text';

interface Props {
  title: string;
  /** A figure at the right, such as a day's total. */
  aside?: string;
}

const Heading = ({title, aside}: Props) => {
  const {colors} = useJournalTheme();
  return (
    <View style={[layout.spread, styles.heading]}>
      <Text
        role="heading"
        variant="titleSmall"
        style={[layout.shrink, paint.ink(colors.primary)]}>
        {title}
      </Text>
      {aside ? <QuietText style={typography.figure}>{aside}</QuietText> : null}
    </View>
  );
};

const styles = StyleSheet.create({
  heading: {paddingTop: 8, paddingHorizontal: 4},
});

export default Heading;
