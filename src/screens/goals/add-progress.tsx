import {type ComponentProps, useState} from 'react';

import Pill from '../../components/pill';
import {useFormat} from '../../context/language-provider';
import {useJournalTheme} from '../../themes/theme';
import ProgressSheet from './progress-sheet';

interface Props extends Omit<ComponentProps<typeof ProgressSheet>, 'onClose'> {
  /** Names the goal, where a screen has several. */
  spoken?: string;
}

const AddProgress = ({spoken, ...sheet}: Props) => {
  const {t} = useFormat();
  const {accents} = useJournalTheme();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Pill
        icon="plus"
        label={t('lists.goals.addProgress')}
        spoken={spoken}
        accent={accents.goals}
        onPress={() => setOpen(true)}
        testID="add-progress"
      />
      {open && <ProgressSheet {...sheet} onClose={() => setOpen(false)} />}
    </>
  );
};

export default AddProgress;
