import IconToggle from '../../components/icon-toggle';
import {useFormat} from '../../context/language-provider';
import type {Entry} from '../../domain/records';
import {useMarkEntryMutation} from '../../store/lists';
import {useJournalTheme} from '../../themes/theme';

interface Props {
  entry: Entry;
  mark: 'pinned' | 'starred';
}

const ICONS = {pinned: 'pin', starred: 'star'};

const MarkButton = ({entry, mark}: Props) => {
  const {t} = useFormat();
  const {accents} = useJournalTheme();
  const [markEntry] = useMarkEntryMutation();
  return (
    <IconToggle
      icon={ICONS[mark]}
      label={t(`lists.note.${mark}`)}
      value={entry[mark]}
      color={accents.note.ink}
      onChange={on => markEntry({entryId: entry.id, marks: {[mark]: on}})}
      testID={`mark-${mark}`}
    />
  );
};

export default MarkButton;
