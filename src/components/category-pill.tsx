import type {ComponentProps} from 'react';

import {useFormat} from '../context/language-provider';
import type {Category} from '../domain/categories';
import {CATEGORY_ICONS} from '../themes/icons';
import {useJournalTheme} from '../themes/theme';
import Pill from './pill';

interface Props
  extends Omit<ComponentProps<typeof Pill>, 'label' | 'icon' | 'accent'> {
  category: Category;
}

const CategoryPill = ({category, ...pill}: Props) => {
  const {t} = useFormat();
  const {accents} = useJournalTheme();
  return (
    <Pill
      {...pill}
      label={t(`common.categories.${category}`)}
      icon={CATEGORY_ICONS[category]}
      accent={accents[category]}
    />
  );
};

export default CategoryPill;
