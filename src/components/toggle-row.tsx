import {StyleSheet, View} from 'react-native';

import {layout} from '../styles';
import {useJournalTheme} from '../themes/theme';
import Icon from './icon';
import Text from './text';
import Touchable from './touchable';

interface Props {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
  testID?: string;
}

/** The whole row is the checkbox. */
const ToggleRow = ({label, value, onChange, testID}: Props) => {
  const {colors} = useJournalTheme();
  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      aria-label={label}
      onPress={() => onChange(!value)}
      testID={testID}
      style={[layout.touchable, styles.row]}>
      <View style={layout.row}>
        <Icon
          source={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={24}
          color={value ? colors.primary : colors.onSurfaceVariant}
        />
        <Text variant="bodyLarge" style={layout.fill}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {paddingHorizontal: 4, borderRadius: 12},
});

export default ToggleRow;
