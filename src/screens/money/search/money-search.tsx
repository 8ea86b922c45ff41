import {useState} from 'react';
import {ScrollView} from 'react-native';

import EmptyState from '../../../components/empty-state';
import Screen from '../../../components/screen';
import SearchField from '../../../components/search-field';
import {useFormat} from '../../../context/language-provider';
import SearchResults from './search-results';

const MoneySearch = () => {
  const {t} = useFormat();
  const [typed, setTyped] = useState('');
  const search = typed.trim();
  return (
    <Screen title={t('common.search')}>
      <SearchField
        value={typed}
        onChange={setTyped}
        placeholder={t('money.search.placeholder')}
        testID="search-input"
      />
      {search ? (
        <SearchResults search={search} />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled">
          <EmptyState
            icon="magnify"
            title={t('money.search.title')}
            hint={t('money.search.hint')}
          />
        </ScrollView>
      )}
    </Screen>
  );
};

export default MoneySearch;
