import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {layout, paint, textRoom, typography} from '../styles';
import {useJournalTheme} from '../themes/theme';
import Icon from './icon';
import QuietText from './quiet-text';
import Text from './text';
import Touchable from './touchable';

interface Props {
  title: string;
  description?: string;
  icon?: string;
  iconColor?: string;
  /** Right-aligned and tabular. */
  figure?: string;
  figureColor?: string;
  /** Given at all, it makes the row one of a set of options. */
  selected?: boolean;
  /** Marks, or a chevron; nothing that can be pressed. */
  trailing?: ReactNode;
  onPress?(): void;
  testID?: string;
}

const ListRow = ({
  title,
  description,
  icon,
  iconColor,
  figure,
  figureColor,
  selected,
  trailing,
  onPress,
  testID,
}: Props) => {
  const {colors} = useJournalTheme();
  const row = [layout.row, styles.row];
  const content = (
    <>
      {icon && (
        <Icon
          source={icon}
          size={24}
          color={iconColor ?? colors.onSurfaceVariant}
        />
      )}
      <View style={[layout.fill, layout.spread]}>
        <View style={styles.words}>
          <Text variant="bodyLarge" numberOfLines={2}>
            {title}
          </Text>
          {description ? <QuietText>{description}</QuietText> : null}
        </View>
        {figure ? (
          <Text
            variant="titleMedium"
            style={[
              typography.figure,
              layout.shrink,
              paint.ink(figureColor ?? colors.onSurface),
            ]}>
            {figure}
          </Text>
        ) : null}
      </View>
      {trailing}
      {selected !== undefined && (
        <Icon
          source={selected ? 'check-circle' : 'circle-outline'}
          size={24}
          color={selected ? colors.primary : colors.outline}
        />
      )}
    </>
  );
  return onPress ? (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      onPress={onPress}
      testID={testID}
      style={row}>
      {content}
    </Touchable>
  ) : (
    <View testID={testID} style={row}>
      {content}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {minHeight: 52, paddingHorizontal: 16, paddingVertical: 8},
  words: {flexGrow: 1, flexShrink: 1, flexBasis: textRoom(110)},
});

export default ListRow;
