import {subcategoryName} from '../../domain/money-groups';
import type {Format} from '../../locales/format';

export const subcategoryLabel = (
  subcategory: string | null,
  {t, language}: Format,
): string =>
  subcategory === null
    ? t('money.noSubcategory')
    : subcategoryName(subcategory, language);
