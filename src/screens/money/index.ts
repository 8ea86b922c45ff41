import type {CategoryView} from '../categories/category-view';
import TransactionFields from './form/transaction-fields';
import MoneyList from './list/money-list';
import {useMoneyTile} from './use-money-tile';

const money: CategoryView = {
  List: MoneyList,
  Fields: TransactionFields,
  shows: ['amountCents', 'deadline'],
  useTile: useMoneyTile,
};

export default money;
