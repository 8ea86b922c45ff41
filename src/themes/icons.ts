import type {Category} from '../domain/categories';

export const CATEGORY_ICONS: Record<Category, string> = {
  life: 'flower-tulip-outline',
  money: 'wallet-outline',
  note: 'note-text-outline',
  training: 'dumbbell',
  goals: 'flag-outline',
  work: 'briefcase-outline',
  health: 'heart-pulse',
};
