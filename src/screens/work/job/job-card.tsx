import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import FilledCard from '../../../components/filled-card';
import Pill from '../../../components/pill';
import Touchable from '../../../components/touchable';
import {useFormat} from '../../../context/language-provider';
import {usePurse} from '../../../context/purse';
import {jobBalance} from '../../../domain/jobs';
import type {JobRow} from '../../../store/work';
import {layout, paint} from '../../../styles';
import {useJournalTheme} from '../../../themes/theme';
import JobOverview from './job-overview';
import PaidFigures from './paid-figures';

interface Props {
  row: JobRow;
}

const JobCard = ({row: {job, payments}}: Props) => {
  const {t} = useFormat();
  const {colors} = useJournalTheme();
  const navigation = useNavigation();
  const balance = jobBalance(job, payments, usePurse());
  const {id: jobId, title} = job;
  const settled = balance.paid > 0n && balance.outstanding === 0n;
  return (
    <FilledCard flush testID="category-row">
      <Touchable
        style={styles.overview}
        onPress={() => navigation.navigate('JobForm', {jobId})}>
        <JobOverview job={job} />
      </Touchable>
      <View
        style={[
          layout.spread,
          styles.money,
          paint.edge(colors.outlineVariant),
        ]}>
        <PaidFigures balance={balance} currency={job.currency} />
        {!settled && (
          <Pill
            icon="plus"
            label={t('work.payment.short')}
            spoken={t('work.payment.recordFor', {title})}
            onPress={() => navigation.navigate('JobPayment', {jobId})}
            testID="record-payment"
          />
        )}
      </View>
    </FilledCard>
  );
};

const styles = StyleSheet.create({
  overview: {padding: 16, paddingBottom: 12, gap: 8},
  money: {marginHorizontal: 16, paddingVertical: 8, borderTopWidth: 1},
});

export default memo(JobCard);
