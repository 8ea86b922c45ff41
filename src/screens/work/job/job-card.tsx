import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Divider, TouchableRipple} from 'react-native-paper';

import FilledCard from '../../../components/filled-card';
import Pill from '../../../components/pill';
import {useFormat} from '../../../context/language-provider';
import {usePurse} from '../../../context/purse';
import {jobBalance} from '../../../domain/jobs';
import type {JobRow} from '../../../store/work';
import {layout} from '../../../styles';
import JobOverview from './job-overview';
import PaidFigures from './paid-figures';

interface Props {
  row: JobRow;
}

const JobCard = ({row: {job, payments}}: Props) => {
  const {t} = useFormat();
  const navigation = useNavigation();
  const balance = jobBalance(job, payments, usePurse());
  const {id: jobId, title} = job;
  const settled = balance.paid > 0n && balance.outstanding === 0n;
  return (
    <FilledCard flush testID="category-row">
      <TouchableRipple
        role="button"
        style={styles.overview}
        onPress={() => navigation.navigate('JobForm', {jobId})}>
        <JobOverview job={job} />
      </TouchableRipple>
      <Divider horizontalInset />
      <View style={[layout.spread, styles.money]}>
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
  money: {paddingHorizontal: 16, paddingVertical: 8},
});

export default memo(JobCard);
