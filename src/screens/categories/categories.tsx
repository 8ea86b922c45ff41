import {useIsFocused} from '@react-navigation/native';
import {useDeferredValue} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import QuietText from '../../components/quiet-text';
import Screen from '../../components/screen';
import {useFormat} from '../../context/language-provider';
import {CATEGORIES} from '../../domain/categories';
import {layout} from '../../styles';
import CategoryTile from './category-tile';
import FirstPages from './first-pages';

// Out of sight, every write would read the seven lists again.
const PagesWhileShown = () =>
  useDeferredValue(useIsFocused()) && <FirstPages />;

const Categories = () => {
  const {t, date, today} = useFormat();
  return (
    <Screen
      tab
      title={t('common.tabs.Categories')}
      actions={
        <QuietText maxFontSizeMultiplier={1.3} style={styles.month}>
          {date(today, 'monthAndYear')}
        </QuietText>
      }>
      <ScrollView contentContainerStyle={[layout.page, layout.columns]}>
        {CATEGORIES.map(category => (
          <CategoryTile key={category} category={category} />
        ))}
      </ScrollView>
      <PagesWhileShown />
    </Screen>
  );
};

const styles = StyleSheet.create({month: {paddingRight: 12}});

export default Categories;
