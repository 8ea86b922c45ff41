import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import Icon from '../../components/icon';
import {useJournalTheme} from '../../themes/theme';

interface Props {
  icon: string;
  income?: boolean;
}

const IconBadge = ({icon, income}: Props) => {
  const {colors, accents} = useJournalTheme();
  const {ink, tint} = income
    ? accents.money
    : {ink: colors.onPrimaryContainer, tint: colors.primaryContainer};
  return (
    <View style={[styles.badge, {backgroundColor: tint}]}>
      <Icon source={icon} size={20} color={ink} />
    </View>
  );
};

const styles = StyleSheet.create({badge: {padding: 8, borderRadius: 18}});

export default memo(IconBadge);
