import {
  EXPENSE_GROUPS,
  INCOME_GROUPS,
  subcategoriesOf,
  subcategoryFromName,
} from './money-groups';
import type {TransactionType} from './records';
import {fold} from './text';

/** How often the user has filed money under a category and subcategory. */
export interface Usage {
  type: TransactionType;
  categoryName: string;
  subcategory: string | null;
  uses: number;
}

export interface Purpose {
  categoryName: string;
  subcategory: string;
}

const BUILT_IN: string[] = [...EXPENSE_GROUPS, ...INCOME_GROUPS];

const groupsOf = (type: TransactionType): string[] =>
  type === 'income' ? INCOME_GROUPS : EXPENSE_GROUPS;

/** A category of the user's own fits either type. */
export const groupFits = (group: string, type: TransactionType): boolean =>
  groupsOf(type).includes(group) || !BUILT_IN.includes(group);

/** Most used first, and then the built-in ones not used yet. */
export const rankGroups = (usage: Usage[], type: TransactionType): string[] => {
  const uses = new Map(groupsOf(type).map(group => [group, 0]));
  for (const row of usage.filter(it => it.type === type)) {
    uses.set(row.categoryName, (uses.get(row.categoryName) ?? 0) + row.uses);
  }
  return [...uses].sort((a, b) => b[1] - a[1]).map(([group]) => group);
};

/** Most used first, and then the built-in ones not used yet. */
export const rankPurposes = (
  usage: Usage[],
  type: TransactionType,
): Purpose[] => {
  const used = usage
    .filter(row => row.type === type)
    .sort((a, b) => b.uses - a.uses)
    .flatMap(({categoryName, subcategory}) =>
      subcategory === null ? [] : [{categoryName, subcategory}],
    );
  const builtIn = groupsOf(type).flatMap(categoryName =>
    subcategoriesOf(categoryName).map(subcategory => ({
      categoryName,
      subcategory,
    })),
  );
  return [...used, ...builtIn];
};

/** The categories that a subcategory is known under, likeliest first. "Other" says nothing. */
export const homesOf = (
  purposes: Purpose[],
  subcategory: string | null,
): string[] =>
  purposes
    .filter(it => it.subcategory === subcategory && it.categoryName !== 'other')
    .map(({categoryName}) => categoryName);

/** A typed name is the subcategory that already goes by it, whatever the case and accents. */
export const readSubcategory = (
  typed: string,
  usage: Usage[],
): string | null => {
  const name = subcategoryFromName(typed.replace(/\s+/g, ' '));
  const known = usage.find(
    ({subcategory}) => subcategory !== null && fold(subcategory) === fold(name),
  );
  return known?.subcategory ?? (name || null);
};
