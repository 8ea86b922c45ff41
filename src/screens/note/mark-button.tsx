import IconAction from '../../components/icon-action';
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
  const on = entry[mark];
  return (
    <IconAction
      icon={on ? ICONS[mark] : `${ICONS[mark]}-outline`}
      label={t(`lists.note.${mark}`)}
      checked={on}
      color={on ? accents.note.ink : undefined}
      onPress={() => markEntry({entryId: entry.id, marks: {[mark]: !on}})}
      testID={`mark-${mark}`}
    />
  );
};

export default MarkButton;
