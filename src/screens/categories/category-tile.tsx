import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import FilledCard from '../../components/filled-card';
import IconBadge from '../../components/icon-badge';
import QuietText from '../../components/quiet-text';
import Text from '../../components/text';
import {useFormat} from '../../context/language-provider';
import type {Category} from '../../domain/categories';
import {layout, paint, textRoom, typography} from '../../styles';
import {CATEGORY_ICONS} from '../../themes/icons';
import {useJournalTheme} from '../../themes/theme';
import {CATEGORY_VIEWS} from './views';

interface Props {
  category: Category;
}

const CategoryTile = ({category}: Props) => {
  const {t, number} = useFormat();
  const accent = useJournalTheme().accents[category];
  const navigation = useNavigation();
  const tile = CATEGORY_VIEWS[category].useTile();
  return (
    <FilledCard
      onPress={() => navigation.navigate('CategoryList', {category})}
      testID={`tile-${category}`}
      style={[layout.column, styles.tile]}>
      <View style={layout.spread}>
        <IconBadge
          icon={CATEGORY_ICONS[category]}
          accent={accent}
          shape="tile"
        />
        {tile && (
          <Text
            variant="headlineSmall"
            testID={`tile-${category}-count`}
            style={[typography.figure, paint.ink(accent.ink)]}>
            {number(tile.count)}
          </Text>
        )}
      </View>
      <View>
        <Text variant="titleMedium">{t(`common.categories.${category}`)}</Text>
        <QuietText numberOfLines={3} style={styles.line}>
          {tile?.line}
        </QuietText>
      </View>
    </FilledCard>
  );
};

const styles = StyleSheet.create({
  // Two fit side by side at 320 points; with large text each takes a row.
  tile: {flexBasis: textRoom(136)},
  // Room for two lines, so that the grid stays still while the figures load.
  line: {minHeight: 40},
});

export default CategoryTile;
