import CurrencyField from '../../../components/fields/currency-field';
import DayField from '../../../components/fields/day-field';

/** A bill has no wallet until it is paid, so it names its own currency. */
const BillFields = () => (
  <>
    <CurrencyField />
    <DayField name="deadline" />
  </>
);

export default BillFields;
