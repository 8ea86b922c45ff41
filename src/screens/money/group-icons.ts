import type {Group} from '../../domain/money-groups';

const ICONS = new Map<string, string>(
  Object.entries({
    food: 'silverware-fork-knife',
    transport: 'car-outline',
    home: 'home-outline',
    bills: 'receipt-text-outline',
    health: 'medical-bag',
    care: 'content-cut',
    shopping: 'shopping-outline',
    leisure: 'ticket-outline',
    travel: 'airplane',
    education: 'school-outline',
    family: 'account-child-outline',
    pets: 'paw-outline',
    work: 'briefcase-outline',
    gifts: 'gift-outline',
    taxes: 'bank-outline',
    other: 'shape-outline',
    salary: 'cash-multiple',
    pension: 'hand-coin-outline',
    sales: 'storefront-outline',
    refund: 'cash-refund',
    investments: 'finance',
  } satisfies Record<Group, string>),
);

export const groupIcon = (group: string): string =>
  ICONS.get(group) ?? 'tag-outline';
