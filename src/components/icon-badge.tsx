import {memo} from 'react';
import {StyleSheet} from 'react-native';

import {paint} from '../styles';
import {type Accent, useJournalTheme} from '../themes/theme';
import Icon from './icon';

interface Props {
  icon: string;
  accent?: Accent;
  shape?: keyof typeof SIZES;
}

const SIZES = {row: 20, tile: 24, large: 36};

/** An icon on a tinted ground. */
const IconBadge = ({icon, accent, shape = 'row'}: Props) => {
  const {colors} = useJournalTheme();
  return (
    <Icon
      source={icon}
      size={SIZES[shape]}
      color={accent?.ink ?? colors.onPrimaryContainer}
      style={[
        shapes[shape],
        paint.fill(accent?.tint ?? colors.primaryContainer),
      ]}
    />
  );
};

const shapes = StyleSheet.create({
  row: {padding: 8, borderRadius: 18},
  tile: {padding: 8, borderRadius: 12},
  large: {padding: 18, borderRadius: 36},
});

export default memo(IconBadge);
