import {ScrollView, StyleSheet} from 'react-native';

import QuietText from '../../components/quiet-text';
import ReadAhead from '../../components/read-ahead';
import Screen from '../../components/screen';
import {useFormat} from '../../context/language-provider';
import {monthOf} from '../../domain/calendar';
import {CATEGORIES} from '../../domain/categories';
import {layout} from '../../styles';
import CategoryTile from './category-tile';
import {MONTH_READS} from './month-reads';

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
      {CATEGORIES.map(category => (
        <ReadAhead
          key={category}
          month={monthOf(today)}
          around={0}
          useReads={MONTH_READS[category]}
        />
      ))}
    </Screen>
  );
};

const styles = StyleSheet.create({month: {paddingRight: 12}});

export default Categories;
