import {View} from 'react-native';

import Icon from '../../../components/icon';
import {useFormat} from '../../../context/language-provider';
import type {Transaction} from '../../../domain/records';
import {CATEGORY_ICONS} from '../../../themes/icons';
import {useJournalTheme} from '../../../themes/theme';

interface Props {
  transaction: Transaction;
  attached: boolean;
}

const Marks = ({transaction: {subscriptionId, jobId}, attached}: Props) => {
  const {t} = useFormat();
  const {colors} = useJournalTheme();
  const marks = [
    {name: 'attached', icon: 'paperclip', shown: attached},
    {name: 'subscription', icon: 'autorenew', shown: subscriptionId !== null},
    {name: 'job', icon: CATEGORY_ICONS.work, shown: jobId !== null},
  ] as const;
  return marks
    .filter(({shown}) => shown)
    .map(({name, icon}) => (
      <View
        key={name}
        role="img"
        aria-label={t(`money.list.${name}`)}
        testID={`mark-${name}`}>
        <Icon source={icon} size={15} color={colors.onSurfaceVariant} />
      </View>
    ));
};

export default Marks;
