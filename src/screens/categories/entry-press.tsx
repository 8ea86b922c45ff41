import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {Pressable, type StyleProp, type ViewStyle} from 'react-native';

import {useJournalTheme} from '../../themes/theme';

interface Props {
  entryId: string;
  style: StyleProp<ViewStyle>;
  /** Nothing that can be pressed. */
  children: ReactNode;
}

/** The part of a row that opens its entry. The row's other buttons stand beside it. */
const EntryPress = ({entryId, style, children}: Props) => {
  const {colors} = useJournalTheme();
  const navigation = useNavigation();
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Editor', {ref: {entryId}})}
      style={({pressed}) => [
        style,
        pressed && {backgroundColor: colors.outlineVariant},
      ]}>
      {children}
    </Pressable>
  );
};

export default EntryPress;
