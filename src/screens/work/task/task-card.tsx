import {memo} from 'react';
import {StyleSheet} from 'react-native';

import DueLabel from '../../../components/due-label';
import FilledCard from '../../../components/filled-card';
import QuietText from '../../../components/quiet-text';
import Text from '../../../components/text';
import TickButton from '../../../components/tick-button';
import {useFormat} from '../../../context/language-provider';
import {usePurse} from '../../../context/purse';
import {entryDay} from '../../../domain/draft';
import type {TaskRow} from '../../../store/work';
import {layout, typography} from '../../../styles';
import EntryPress from '../../categories/entry-press';
import {previewOf} from '../../categories/preview-of';

interface Props extends TaskRow {
  testID: string;
}

const TaskCard = ({task, jobTitle, testID}: Props) => {
  const {day, duration, money} = useFormat();
  const {baseCurrency} = usePurse();
  const {id: entryId, deadline, durationSec, amountCents, currency} = task;
  const done = task.doneOn !== null;
  const facts = [
    !deadline && !done && day(entryDay(task)),
    durationSec && duration(durationSec),
    amountCents && money(amountCents, currency ?? baseCurrency),
    task.client?.trim(),
    jobTitle,
  ].filter(Boolean);
  const Words = done ? QuietText : Text;
  return (
    <FilledCard flush testID={testID} style={styles.card}>
      <TickButton entry={task} />
      <EntryPress
        entryId={entryId}
        style={[layout.fill, layout.touchable, layout.tight, styles.words]}>
        <Words
          variant="bodyLarge"
          numberOfLines={3}
          style={done && typography.struck}>
          {previewOf(task)}
        </Words>
        {facts.length > 0 && (
          <QuietText variant="bodySmall" numberOfLines={2}>
            {facts.join(' · ')}
          </QuietText>
        )}
        {deadline && <DueLabel deadline={deadline} done={done} />}
      </EntryPress>
    </FilledCard>
  );
};

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', paddingLeft: 4},
  words: {paddingVertical: 12, paddingLeft: 4, paddingRight: 16},
});

export default memo(TaskCard);
