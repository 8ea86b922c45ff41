import {StyleSheet} from 'react-native';

import QuietText from '../../../components/quiet-text';

interface Props {
  text: string | null;
}

/** A remark on the field above it, in a form whose fields are 12 points apart. */
const FieldNote = ({text}: Props) =>
  text ? (
    <QuietText aria-live="polite" variant="bodySmall" style={styles.note}>
      {text}
    </QuietText>
  ) : null;

const styles = StyleSheet.create({note: {marginTop: -8, paddingHorizontal: 4}});

export default FieldNote;
