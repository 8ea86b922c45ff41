import {useFormat} from '../context/language-provider';
import {CATEGORIES, type Category} from '../domain/categories';
import {CATEGORY_ICONS} from '../themes/icons';
import {useJournalTheme} from '../themes/theme';
import OptionSheet from './option-sheet';

interface Props {
  title: string;
  selected?: Category;
  onChoose(category: Category): void;
  onClose(): void;
}

const CategorySheet = (props: Props) => {
  const {t} = useFormat();
  const {accents} = useJournalTheme();
  return (
    <OptionSheet
      {...props}
      options={CATEGORIES.map(category => ({
        value: category,
        label: t(`common.categories.${category}`),
        icon: CATEGORY_ICONS[category],
        iconColor: accents[category].ink,
        testID: `choose-${category}`,
      }))}
    />
  );
};

export default CategorySheet;
