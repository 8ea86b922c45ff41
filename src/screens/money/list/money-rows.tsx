import FilledCard from '../../../components/filled-card';
import type {PagedListProps} from '../../../components/paged-list';
import type {MoneyRow} from '../../../store/money';
import BillRow from '../bill-row';
import RowHeading from './row-heading';
import TransactionRow from './transaction-row';

const dayOf = (row: MoneyRow): string | null =>
  'bill' in row ? null : row.transaction.date;

/** How Money's list and its search draw their rows. */
export const moneyRows = (
  testID: string,
): Pick<PagedListProps<MoneyRow>, 'keyOf' | 'renderRow' | 'renderAbove'> => ({
  keyOf: row => ('bill' in row ? `bill ${row.bill.id}` : row.transaction.id),
  renderAbove: (row, above) =>
    (!above || dayOf(above) !== dayOf(row)) && <RowHeading row={row} />,
  renderRow: row =>
    'bill' in row ? (
      <FilledCard flush>
        <BillRow bill={row.bill} testID={testID} />
      </FilledCard>
    ) : (
      <TransactionRow
        transaction={row.transaction}
        attached={row.attached}
        testID={testID}
      />
    ),
});
