import ListRow from '../../../components/list-row';
import {possibleBases} from '../../../domain/backup/defaults';
import type {Inspected} from '../../../store/backup';

interface Props {
  inspected: Inspected;
  onChoose(currency: string): void;
}

const BaseChoices = ({inspected, onChoose}: Props) =>
  possibleBases(inspected.backup).map(currency => (
    <ListRow
      key={currency}
      title={currency}
      onPress={() => onChoose(currency)}
      testID={`backup-base-${currency}`}
    />
  ));

export default BaseChoices;
