import {useFormat} from '../context/language-provider';
import {entryText} from '../domain/draft';
import {MAX_NAME_LENGTH} from '../domain/limits';
import type {Entry} from '../domain/records';
import {useMarkEntryMutation} from '../store/lists';
import {useJournalTheme} from '../themes/theme';
import IconToggle from './icon-toggle';

interface Props {
  entry: Entry;
}

/** Ticks a reminder, a goal or a task as done today, or opens it again. */
const TickButton = ({entry}: Props) => {
  const {t, today} = useFormat();
  const {accents} = useJournalTheme();
  const [mark] = useMarkEntryMutation();
  return (
    <IconToggle
      icon="check-circle"
      offIcon="circle-outline"
      label={t('lists.tick', {
        text: entryText(entry).slice(0, MAX_NAME_LENGTH),
      })}
      value={entry.doneOn !== null}
      color={accents[entry.category].ink}
      onChange={done =>
        mark({entryId: entry.id, marks: {doneOn: done ? today : null}})
      }
      testID="tick"
    />
  );
};

export default TickButton;
