import {memo} from 'react';

import {useFormat} from '../../context/language-provider';
import type {Entry} from '../../domain/records';
import {useMarkEntryMutation} from '../../store/lists';
import DatedCard from '../categories/dated-card';
import MarkButton from './mark-button';

interface Props {
  entry: Entry;
}

const NoteCard = ({entry}: Props) => {
  const {t} = useFormat();
  const [markEntry] = useMarkEntryMutation();
  const pin = {
    label: t('lists.note.pin'),
    icon: 'pin-outline',
    onPress: () => markEntry({entryId: entry.id, marks: {pinned: true}}),
    testID: 'row-pin',
  };
  return (
    <DatedCard
      entry={entry}
      corner={<MarkButton entry={entry} mark="starred" />}
      menu={[pin]}
    />
  );
};

export default memo(NoteCard);
