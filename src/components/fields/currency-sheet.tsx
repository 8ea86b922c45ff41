import {useFormat} from '../../context/language-provider';
import {usePurse} from '../../context/purse';
import {currenciesFor} from '../../domain/currency-search';
import ActionButton from '../action-button';
import Sheet from '../sheet';
import CurrencyChoices from './currency-choices';

interface Props {
  title: string;
  selected: string;
  onChoose(currency: string): void;
  /** Also called after a choice. */
  onClose(): void;
}

const CurrencySheet = ({title, selected, onChoose, onClose}: Props) => {
  const {t, language} = useFormat();
  const purse = usePurse();
  return (
    <Sheet
      flush
      title={title}
      onDismiss={onClose}
      actions={<ActionButton label={t('common.cancel')} onPress={onClose} />}>
      <CurrencyChoices
        currencies={currenciesFor(purse, language)}
        selected={selected}
        onChoose={currency => {
          onClose();
          onChoose(currency);
        }}
      />
    </Sheet>
  );
};

export default CurrencySheet;
