import {useNavigation} from '@react-navigation/native';

import ActionButton from '../../../components/action-button';
import FilledCard from '../../../components/filled-card';
import QuietText from '../../../components/quiet-text';
import Text from '../../../components/text';
import {useFormat} from '../../../context/language-provider';
import {firstDayOf, type Month, monthOf} from '../../../domain/calendar';
import {typography} from '../../../styles';

interface Props {
  month: Month;
}

const NoTransactions = ({month}: Props) => {
  const {t, today} = useFormat();
  const navigation = useNavigation();
  const date = month === monthOf(today) ? today : firstDayOf(month);
  return (
    <FilledCard>
      <Text role="heading" variant="titleMedium" style={typography.centred}>
        {t('money.none')}
      </Text>
      <QuietText style={typography.centred}>
        {t('common.trySaying', {sentence: t('money.example')})}
      </QuietText>
      <ActionButton
        mode="contained"
        icon="plus"
        label={t('money.add')}
        onPress={() =>
          navigation.navigate('Editor', {blank: {category: 'money', date}})
        }
      />
    </FilledCard>
  );
};

export default NoTransactions;
