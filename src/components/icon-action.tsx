import {StyleSheet} from 'react-native';
import {IconButton} from 'react-native-paper';

import {TOUCH_SIZE} from '../styles';

interface Props {
  icon: string;
  label: string;
  onPress(): void;
  mode?: 'contained' | 'contained-tonal';
  color?: string;
  background?: string;
  disabled?: boolean;
  testID?: string;
}

/** Paper's own is 40 points wide and may go unlabelled. */
const IconAction = ({label, color, background, ...button}: Props) => (
  <IconButton
    {...button}
    iconColor={color}
    containerColor={background}
    accessibilityLabel={label}
    style={styles.button}
  />
);

const styles = StyleSheet.create({
  button: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    borderRadius: TOUCH_SIZE / 2,
    margin: 0,
  },
});

export default IconAction;
