import {memo} from 'react';
import {View} from 'react-native';

import Pill from '../../../components/pill';
import {useFormat} from '../../../context/language-provider';
import {usePurse} from '../../../context/purse';
import type {MoneyFilter} from '../../../domain/money-figures';
import {groupName} from '../../../domain/money-groups';
import {TRANSACTION_TYPES} from '../../../domain/records';
import {layout} from '../../../styles';
import {useJournalTheme} from '../../../themes/theme';
import {subcategoryLabel} from '../subcategory-label';
import FilterPill from './filter-pill';

interface Props {
  filter: MoneyFilter;
  /** The categories that the month has. */
  groups: string[];
  onChange(filter: MoneyFilter): void;
}

const Filters = ({filter, groups, onChange}: Props) => {
  const format = useFormat();
  const {t, language} = format;
  const {wallets} = usePurse();
  const {colors} = useJournalTheme();
  const {subcategory, ...wider} = filter;
  const offered = new Set([...groups, filter.categoryName ?? []].flat());
  const narrowest =
    subcategory === undefined ? null : subcategoryLabel(subcategory, format);
  return (
    <View style={layout.wrap}>
      <FilterPill
        name={t('money.form.type')}
        options={TRANSACTION_TYPES.map(value => ({
          value,
          label: t(`common.types.${value}`),
        }))}
        value={filter.type}
        onChange={type => onChange({...filter, type})}
        testID="filter-type"
      />
      <FilterPill
        name={t('common.fields.wallet')}
        options={wallets.map(({id, name}) => ({value: id, label: name}))}
        value={filter.walletId}
        onChange={walletId => onChange({...filter, walletId})}
        testID="filter-wallet"
      />
      <FilterPill
        name={t('money.form.category')}
        options={[...offered].map(value => ({
          value,
          label: groupName(value, language),
        }))}
        value={filter.categoryName}
        onChange={categoryName => onChange({...wider, categoryName})}
        testID="filter-category"
      />
      {narrowest !== null && (
        <Pill
          label={narrowest}
          spoken={t('money.list.remove', {name: narrowest})}
          trailingIcon="close"
          accent={{ink: colors.onPrimary, tint: colors.primary}}
          onPress={() => onChange(wider)}
          testID="filter-subcategory"
        />
      )}
    </View>
  );
};

export default memo(Filters);
