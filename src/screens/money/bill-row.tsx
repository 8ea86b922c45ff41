import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import DueLabel from '../../components/due-label';
import PayButton from '../../components/pay-button';
import Text from '../../components/text';
import Touchable from '../../components/touchable';
import {useFormat} from '../../context/language-provider';
import {usePurse} from '../../context/purse';
import {entryText} from '../../domain/draft';
import type {Entry} from '../../domain/records';
import {layout, textRoom, typography} from '../../styles';

interface Props {
  bill: Entry;
  testID: string;
}

const BillRow = ({bill, testID}: Props) => {
  const {t, signed} = useFormat();
  const {baseCurrency} = usePurse();
  const navigation = useNavigation();
  const {id: entryId, amountCents, currency, deadline, plan} = bill;
  return (
    <View style={styles.row}>
      <Touchable
        onPress={() => navigation.navigate('Editor', {ref: {entryId}})}
        testID={testID}
        style={[layout.touchable, styles.words]}>
        <View style={layout.tight}>
          <Text variant="bodyLarge" numberOfLines={2}>
            {entryText(bill) || t('money.forecast.bill')}
          </Text>
          <View style={layout.wrap}>
            {amountCents !== null && (
              <Text variant="titleSmall" style={typography.figure}>
                {signed(
                  amountCents,
                  currency ?? baseCurrency,
                  plan?.type ?? 'expense',
                )}
              </Text>
            )}
            {deadline && <DueLabel deadline={deadline} done={false} />}
          </View>
        </View>
      </Touchable>
      <View style={styles.pay}>
        <PayButton
          entryId={entryId}
          onQuestion={() => navigation.navigate('Pending')}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    paddingRight: 16,
  },
  pay: {paddingVertical: 8},
  words: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: textRoom(160),
    paddingLeft: 16,
    paddingRight: 8,
    paddingVertical: 10,
  },
});

export default memo(BillRow);
