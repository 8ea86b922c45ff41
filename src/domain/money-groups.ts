import type {Language, Names} from './language';
import {fold} from './text';

const GROUP_NAMES = {
  food: {en: 'Food', it: 'Cibo'},
  transport: {en: 'Transport', it: 'Trasporti'},
  home: {en: 'Home', it: 'Casa'},
  bills: {en: 'Bills', it: 'Bollette'},
  health: {en: 'Health', it: 'Salute'},
  care: {en: 'Personal care', it: 'Cura personale'},
  shopping: {en: 'Shopping', it: 'Acquisti'},
  leisure: {en: 'Leisure', it: 'Tempo libero'},
  travel: {en: 'Travel', it: 'Viaggi'},
  education: {en: 'Education', it: 'Istruzione'},
  family: {en: 'Family', it: 'Famiglia'},
  pets: {en: 'Pets', it: 'Animali'},
  work: {en: 'Work', it: 'Lavoro'},
  gifts: {en: 'Gifts', it: 'Regali'},
  taxes: {en: 'Taxes', it: 'Tasse'},
  other: {en: 'Other', it: 'Altro'},
  salary: {en: 'Salary', it: 'Stipendio'},
  pension: {en: 'Pension and benefits', it: 'Pensione e sussidi'},
  sales: {en: 'Sales', it: 'Vendite'},
  refund: {en: 'Refunds', it: 'Rimborsi'},
  investments: {en: 'Investments', it: 'Investimenti'},
} satisfies Record<string, Names>;
/** A built-in money category, stored by this id. */
export type Group = keyof typeof GROUP_NAMES;

export const EXPENSE_GROUPS: Group[] = [
  'food',
  'transport',
  'home',
  'bills',
  'health',
  'care',
  'shopping',
  'leisure',
  'travel',
  'education',
  'family',
  'pets',
  'work',
  'gifts',
  'taxes',
  'other',
];
export const INCOME_GROUPS: Group[] = [
  'salary',
  'pension',
  'work',
  'sales',
  'refund',
  'gifts',
  'investments',
  'other',
];

const SUBCATEGORIES = {
  groceries: {group: 'food', en: 'Groceries', it: 'Spesa'},
  coffee: {group: 'food', en: 'Coffee', it: 'Caffè'},
  restaurant: {group: 'food', en: 'Eating out', it: 'Pasti fuori'},
  takeaway: {group: 'food', en: 'Takeaway', it: 'Asporto'},
  snacks: {group: 'food', en: 'Snacks', it: 'Spuntini'},
  drinks: {group: 'food', en: 'Drinks', it: 'Bevande'},
  fuel: {group: 'transport', en: 'Fuel', it: 'Carburante'},
  transit: {group: 'transport', en: 'Public transport', it: 'Mezzi pubblici'},
  taxi: {group: 'transport', en: 'Taxi', it: 'Taxi'},
  parking: {group: 'transport', en: 'Parking', it: 'Parcheggio'},
  tolls: {group: 'transport', en: 'Tolls', it: 'Pedaggi'},
  vehicle: {group: 'transport', en: 'Vehicle care', it: 'Manutenzione veicolo'},
  rent: {group: 'home', en: 'Rent', it: 'Affitto'},
  mortgage: {group: 'home', en: 'Mortgage', it: 'Mutuo'},
  furniture: {group: 'home', en: 'Furniture', it: 'Arredamento'},
  repairs: {group: 'home', en: 'Repairs', it: 'Riparazioni'},
  household: {group: 'home', en: 'Household', it: 'Casalinghi'},
  garden: {group: 'home', en: 'Garden', it: 'Giardino'},
  electricity: {group: 'bills', en: 'Electricity', it: 'Luce'},
  heating: {group: 'bills', en: 'Gas and heating', it: 'Gas e riscaldamento'},
  water: {group: 'bills', en: 'Water', it: 'Acqua'},
  phone: {group: 'bills', en: 'Phone', it: 'Telefono'},
  internet: {group: 'bills', en: 'Internet', it: 'Internet'},
  insurance: {group: 'bills', en: 'Insurance', it: 'Assicurazione'},
  fees: {group: 'bills', en: 'Bank fees', it: 'Commissioni'},
  pharmacy: {group: 'health', en: 'Pharmacy', it: 'Farmacia'},
  doctor: {group: 'health', en: 'Doctor', it: 'Medico'},
  dentist: {group: 'health', en: 'Dentist', it: 'Dentista'},
  optician: {group: 'health', en: 'Optician', it: 'Ottico'},
  therapy: {group: 'health', en: 'Therapy', it: 'Terapia'},
  hair: {group: 'care', en: 'Hair', it: 'Capelli'},
  beauty: {group: 'care', en: 'Beauty', it: 'Estetica'},
  toiletries: {group: 'care', en: 'Toiletries', it: 'Igiene'},
  clothes: {group: 'shopping', en: 'Clothes', it: 'Abbigliamento'},
  electronics: {group: 'shopping', en: 'Electronics', it: 'Elettronica'},
  tobacco: {group: 'shopping', en: 'Tobacco', it: 'Tabacchi'},
  streaming: {group: 'leisure', en: 'Streaming', it: 'Streaming'},
  events: {group: 'leisure', en: 'Cinema and events', it: 'Cinema ed eventi'},
  sport: {group: 'leisure', en: 'Sport', it: 'Sport'},
  books: {group: 'leisure', en: 'Books', it: 'Libri'},
  games: {group: 'leisure', en: 'Games', it: 'Giochi'},
  hobbies: {group: 'leisure', en: 'Hobbies', it: 'Hobby'},
  flights: {group: 'travel', en: 'Flights', it: 'Voli'},
  lodging: {group: 'travel', en: 'Lodging', it: 'Alloggio'},
  courses: {group: 'education', en: 'Courses', it: 'Corsi'},
  school: {group: 'education', en: 'School', it: 'Scuola'},
  childcare: {group: 'family', en: 'Childcare', it: 'Cura dei figli'},
  toys: {group: 'family', en: 'Toys', it: 'Giocattoli'},
  vet: {group: 'pets', en: 'Vet', it: 'Veterinario'},
  petfood: {group: 'pets', en: 'Pet food', it: 'Cibo per animali'},
  tools: {group: 'work', en: 'Tools', it: 'Attrezzi'},
  materials: {group: 'work', en: 'Materials', it: 'Materiali'},
  software: {group: 'work', en: 'Software', it: 'Software'},
  presents: {group: 'gifts', en: 'Presents', it: 'Doni'},
  charity: {group: 'gifts', en: 'Charity', it: 'Beneficenza'},
  fines: {group: 'taxes', en: 'Fines', it: 'Multe'},
  bonus: {group: 'salary', en: 'Bonus', it: 'Premio'},
  tips: {group: 'salary', en: 'Tips', it: 'Mance'},
  interest: {group: 'investments', en: 'Interest', it: 'Interessi'},
  dividends: {group: 'investments', en: 'Dividends', it: 'Dividendi'},
} satisfies Record<string, Names & {group: Group}>;
/** A built-in subcategory, stored by this id. */
export type Subcategory = keyof typeof SUBCATEGORIES;

// Maps, since a user's own name may be "constructor".
const groups = new Map<string, Names>(Object.entries(GROUP_NAMES));
const subcategories = new Map<string, Names & {group: Group}>(
  Object.entries(SUBCATEGORIES),
);

/** Any string that is not a built-in id is the user's own, and is shown as typed. */
export const groupName = (group: string, language: Language): string =>
  groups.get(group)?.[language] ?? group;

export const subcategoryName = (
  subcategory: string,
  language: Language,
): string => subcategories.get(subcategory)?.[language] ?? subcategory;

export const groupOf = (subcategory: string | null): Group | null =>
  subcategories.get(subcategory ?? '')?.group ?? null;

export const subcategoriesOf = (group: string): string[] =>
  [...subcategories.keys()].filter(id => groupOf(id) === group);

/** The built-in id for a name typed in any language, else the name itself. */
export const subcategoryFromName = (typed: string): string => {
  const name = fold(typed.trim());
  const builtIn = [...subcategories].find(([id, {en, it}]) =>
    [id, fold(en), fold(it)].includes(name),
  );
  return builtIn?.[0] ?? typed.trim();
};
