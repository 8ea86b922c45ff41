import {useState} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';

import SelectField from '../../../components/fields/select-field';
import {useFormat} from '../../../context/language-provider';
import type {Draft} from '../../../domain/draft';
import {groupName} from '../../../domain/money-groups';
import {rankGroups, rankPurposes} from '../../../domain/money-usage';
import {useMoneyUsageQuery} from '../../../store/money';
import {groupIcon} from '../group-icons';
import SubcategoryField from './subcategory-field';

const EDIT = {shouldDirty: true};

/** The category and the subcategory. Choosing either keeps the other in step. */
const PurposeFields = () => {
  const {t, language} = useFormat();
  const {control, getValues, setValue} = useFormContext<Draft>();
  const [type, group] = useWatch({control, name: ['type', 'categoryName']});
  const {data: usage = []} = useMoneyUsageQuery();
  // Typing "Bookshelf" passes through "Books", and must end in the category it began in.
  const [beforeFollowing, setBeforeFollowing] = useState<string | null>(null);

  const followSubcategory = (home: string | null): void => {
    const own = beforeFollowing ?? group;
    setBeforeFollowing(home === null ? null : own);
    setValue('categoryName', home ?? own, EDIT);
  };

  const followGroup = (chosen: string): void => {
    setBeforeFollowing(null);
    const homes = rankPurposes(usage, type).filter(
      ({subcategory}) => subcategory === getValues('subcategory'),
    );
    if (homes.length > 0 && !homes.some(it => it.categoryName === chosen)) {
      setValue('subcategory', null, EDIT);
    }
  };

  return (
    <>
      <SelectField
        name="categoryName"
        label={t('money.form.category')}
        options={[...new Set([...rankGroups(usage, type), group])].map(
          value => ({
            value,
            label: groupName(value, language),
            icon: groupIcon(value),
            testID: `group-${value}`,
          }),
        )}
        onChange={followGroup}
      />
      <SubcategoryField
        type={type}
        group={group === 'other' ? null : group}
        onChange={followSubcategory}
      />
    </>
  );
};

export default PurposeFields;
