import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import FilledCard from '../../../components/filled-card';
import IconBadge from '../../../components/icon-badge';
import QuietText from '../../../components/quiet-text';
import Text from '../../../components/text';
import {useFormat} from '../../../context/language-provider';
import {usePurse} from '../../../context/purse';
import type {Transaction} from '../../../domain/records';
import {layout, paint, textRoom, typography} from '../../../styles';
import {useJournalTheme} from '../../../themes/theme';
import {describeTransaction} from './describe-transaction';
import Marks from './marks';

interface Props {
  transaction: Transaction;
  attached: boolean;
  testID: string;
}

const TransactionRow = ({transaction, attached, testID}: Props) => {
  const {colors, accents} = useJournalTheme();
  const navigation = useNavigation();
  const {icon, title, detail, figure, converted} = describeTransaction(
    transaction,
    useFormat(),
    usePurse(),
  );
  const income = transaction.type === 'income';
  return (
    <FilledCard
      flush
      style={[layout.row, styles.row]}
      testID={testID}
      onPress={() =>
        navigation.navigate('Editor', {ref: {transactionId: transaction.id}})
      }>
      <IconBadge icon={icon} accent={income ? accents.money : undefined} />
      <View style={[layout.fill, layout.spread]}>
        <View style={styles.words}>
          <Text variant="bodyLarge" numberOfLines={2}>
            {title}
          </Text>
          <View style={styles.detail}>
            {detail ? (
              <QuietText variant="bodySmall" style={layout.shrink}>
                {detail}
              </QuietText>
            ) : null}
            <Marks transaction={transaction} attached={attached} />
          </View>
        </View>
        <View style={styles.figures}>
          <Text
            variant="titleMedium"
            style={[typography.figure, income && paint.ink(colors.income)]}>
            {figure}
          </Text>
          {converted && (
            <QuietText variant="bodySmall" style={typography.figure}>
              {converted}
            </QuietText>
          )}
        </View>
      </View>
    </FilledCard>
  );
};

const styles = StyleSheet.create({
  row: {minHeight: 60, paddingLeft: 12, paddingRight: 16, paddingVertical: 8},
  words: {flexGrow: 1, flexShrink: 1, flexBasis: textRoom(90)},
  detail: {flexDirection: 'row', alignItems: 'center', gap: 4},
  figures: {alignItems: 'flex-end', marginLeft: 'auto', maxWidth: '100%'},
});

export default memo(TransactionRow);
