import {useFormat} from '../context/language-provider';
import {entryText} from '../domain/draft';
import {MAX_NAME_LENGTH} from '../domain/limits';
import type {Entry} from '../domain/records';
import {useMarkEntryMutation} from '../store/lists';
import {useJournalTheme} from '../themes/theme';
import IconAction from './icon-action';

interface Props {
  entry: Entry;
}

/** Ticks a reminder, a goal or a task as done today, or opens it again. */
const TickButton = ({entry}: Props) => {
  const {t, today} = useFormat();
  const {accents} = useJournalTheme();
  const [mark] = useMarkEntryMutation();
  const done = entry.doneOn !== null;
  return (
    <IconAction
      icon={done ? 'check-circle' : 'circle-outline'}
      label={t('lists.tick', {
        text: entryText(entry).slice(0, MAX_NAME_LENGTH),
      })}
      checked={done}
      color={done ? accents[entry.category].ink : undefined}
      onPress={() =>
        mark({entryId: entry.id, marks: {doneOn: done ? null : today}})
      }
      testID="tick"
    />
  );
};

export default TickButton;
