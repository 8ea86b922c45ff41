import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {type StyleProp, type ViewStyle} from 'react-native';

import Touchable from '../../components/touchable';

interface Props {
  entryId: string;
  style: StyleProp<ViewStyle>;
  /** Nothing that can be pressed. */
  children: ReactNode;
}

/** The part of a row that opens its entry. The row's other buttons stand beside it. */
const EntryPress = ({entryId, style, children}: Props) => {
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('Editor', {ref: {entryId}})}
      style={style}>
      {children}
    </Touchable>
  );
};

export default EntryPress;
