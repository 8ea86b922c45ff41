import {useState} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';

import SelectField from '../../../components/fields/select-field';
import {useFormat} from '../../../context/language-provider';
import type {Draft} from '../../../domain/draft';
import {groupName} from '../../../domain/money-groups';
import {homesOf, rankGroups, rankPurposes} from '../../../domain/money-usage';
import {useMoneyUsageQuery} from '../../../store/money';
import {groupIcon} from '../group-icons';
import SubcategoryField from './subcategory-field';

const EDIT = {shouldDirty: true};

/** The category and the subcategory. A category chosen by hand stays; any other follows the subcategory. */
const PurposeFields = () => {
  const {t, language} = useFormat();
  const {control, getValues, setValue} = useFormContext<Draft>();
  const [type, group] = useWatch({control, name: ['type', 'categoryName']});
  const {data: usage = []} = useMoneyUsageQuery();
  const purposes = rankPurposes(usage, type);
  // Typing "Bookshelf" passes through "Books", and must end in the category it began in.
  const [own, setOwn] = useState({group, byHand: false});

  const followSubcategory = (subcategory: string | null): void => {
    const homes = homesOf(purposes, subcategory);
    const stays = own.byHand || homes.includes(own.group);
    setValue('categoryName', stays ? own.group : homes[0] ?? own.group, EDIT);
  };

  const followGroup = (chosen: string): void => {
    setOwn({group: chosen, byHand: chosen !== 'other'});
    const homes = homesOf(purposes, getValues('subcategory'));
    if (homes.length > 0 && !homes.includes(chosen)) {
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
