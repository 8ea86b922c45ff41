import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';

import Pill from '../../components/pill';
import {useFormat} from '../../context/language-provider';
import {usePendingCountQuery} from '../../store/chat';
import {useJournalTheme} from '../../themes/theme';

const PendingCount = () => {
  const {t, number} = useFormat();
  const {colors} = useJournalTheme();
  const navigation = useNavigation();
  const {data: count} = usePendingCountQuery();
  return count ? (
    <Pill
      icon="help-circle-outline"
      label={number(count)}
      spoken={t('chat.pending', {count})}
      accent={{ink: colors.onPrimary, tint: colors.primary}}
      onPress={() => navigation.navigate('Pending')}
      testID="pending-count"
    />
  ) : null;
};

export default memo(PendingCount);
