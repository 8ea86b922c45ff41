import {useFormContext, useWatch} from 'react-hook-form';
import {View} from 'react-native';

import AmountField from '../../../components/fields/amount-field';
import ChoiceField from '../../../components/fields/choice-field';
import QuietText from '../../../components/quiet-text';
import StatRow, {type Stat} from '../../../components/stat-row';
import {useFormat} from '../../../context/language-provider';
import {usePurse} from '../../../context/purse';
import {jobBalance, type JobValues} from '../../../domain/jobs';
import type {Transaction} from '../../../domain/records';
import {walletsInUse} from '../../../domain/wallet-choice';
import {layout} from '../../../styles';

interface Props {
  /** Left out for a job that is not saved yet. */
  payments?: Transaction[];
}

/** Earnings and cost, and what follows from them as they are typed. */
const JobMoneyFields = ({payments}: Props) => {
  const {t, money} = useFormat();
  const purse = usePurse();
  const {control, formState} = useFormContext<JobValues>();
  const [currency, costCents, earningsCents] = useWatch({
    control,
    name: ['currency', 'costCents', 'earningsCents'],
  });
  const balance = jobBalance(
    {currency, costCents, earningsCents},
    payments ?? [],
    purse,
  );
  const currencies = new Set([
    purse.baseCurrency,
    ...walletsInUse(purse).map(wallet => wallet.currency),
    formState.defaultValues?.currency ?? currency,
  ]);
  const stat = (name: 'profit' | 'paid' | 'outstanding'): Stat => ({
    label: t(`work.job.${name}`),
    figure: money(balance[name], currency),
    testID: `job-${name}`,
  });
  return (
    <>
      {currencies.size > 1 && (
        <ChoiceField
          name="currency"
          label={t('common.fields.currency')}
          options={[...currencies].map(value => ({value, label: value}))}
        />
      )}
      <View style={layout.columns}>
        {(['earnings', 'cost'] as const).map(name => (
          <AmountField
            key={name}
            name={`${name}Cents`}
            label={t(`work.job.${name}`)}
            currency={currency}
            range="zeroOrMore"
            style={layout.column}
          />
        ))}
      </View>
      <StatRow
        stats={[
          stat('profit'),
          ...(payments ? [stat('paid'), stat('outstanding')] : []),
        ]}
      />
      {balance.uncounted > 0 && (
        <QuietText>{t('work.job.uncounted', {currency})}</QuietText>
      )}
    </>
  );
};

export default JobMoneyFields;
