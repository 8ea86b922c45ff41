import {type StyleProp, View, type ViewStyle} from 'react-native';

import {fields, layout, paint} from '../../styles';
import {useJournalTheme} from '../../themes/theme';
import Icon from '../icon';
import Text from '../text';
import Touchable from '../touchable';
import FieldFrame from './field-frame';

interface Props {
  label: string;
  /** What is chosen, in words. */
  chosen?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
  testID: string;
}

const SelectBox = ({label, chosen = '', error, style, ...button}: Props) => {
  const {colors} = useJournalTheme();
  return (
    <FieldFrame label={label} error={error} style={style}>
      <Touchable
        {...button}
        aria-label={`${label}: ${chosen}`}
        style={[
          fields.box,
          paint.edge(error ? colors.error : colors.outline),
          paint.fill(colors.background),
        ]}>
        <View style={[layout.fill, layout.row, fields.value]}>
          <Text variant="bodyLarge" style={layout.fill}>
            {chosen}
          </Text>
          <Icon source="menu-down" size={22} />
        </View>
      </Touchable>
    </FieldFrame>
  );
};

export default SelectBox;
