import {useState} from 'react';

import {useFormat} from '../../context/language-provider';
import {currencyName, currencySymbol} from '../../domain/currencies';
import {currenciesMatching} from '../../domain/currency-search';
import ListRow from '../list-row';
import NoMatches from '../no-matches';
import SearchField from '../search-field';

interface Props {
  currencies: string[];
  selected?: string;
  onChoose(currency: string): void;
}

const CurrencyChoices = ({currencies, selected, onChoose}: Props) => {
  const {language} = useFormat();
  const [typed, setTyped] = useState('');
  const found = currenciesMatching(currencies, typed);
  return (
    <>
      <SearchField
        value={typed}
        onChange={setTyped}
        autoFocus={false}
        testID="currency-search"
      />
      {found.map(code => (
        <ListRow
          key={code}
          title={currencyName(code, language)}
          description={[...new Set([code, currencySymbol(code)])].join(' · ')}
          selected={selected === undefined ? undefined : code === selected}
          onPress={() => onChoose(code)}
          testID={`currency-${code}`}
        />
      ))}
      {found.length === 0 && <NoMatches />}
    </>
  );
};

export default CurrencyChoices;
