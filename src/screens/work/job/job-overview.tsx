import {StyleSheet, View} from 'react-native';

import DueLabel from '../../../components/due-label';
import QuietText from '../../../components/quiet-text';
import ShareBar from '../../../components/share-bar';
import Text from '../../../components/text';
import {useFormat} from '../../../context/language-provider';
import type {Job} from '../../../domain/records';
import {layout, paint, textRoom, typography} from '../../../styles';
import {useJournalTheme} from '../../../themes/theme';

interface Props {
  job: Job;
}

/** Title, status, client, progress and deadline. */
const JobOverview = ({job}: Props) => {
  const {t} = useFormat();
  const {accents} = useJournalTheme();
  const done = job.status === 'done';
  const {ink, tint} = done ? accents.money : accents.work;
  return (
    <>
      <View style={styles.top}>
        <View style={styles.words}>
          <Text variant="titleMedium" numberOfLines={2}>
            {job.title}
          </Text>
          {job.client ? (
            <QuietText numberOfLines={1}>{job.client}</QuietText>
          ) : null}
        </View>
        <Text
          variant="labelMedium"
          style={[styles.status, paint.ink(ink), paint.fill(tint)]}>
          {t(`work.job.status.${job.status}`)}
        </Text>
      </View>
      <View style={layout.row}>
        <ShareBar
          share={job.progress / 100}
          label={t('work.job.progress')}
          color={ink}
          style={layout.fill}
        />
        <Text variant="labelLarge" style={typography.figure}>
          {job.progress}%
        </Text>
      </View>
      {job.deadline && <DueLabel deadline={job.deadline} done={done} />}
    </>
  );
};

const styles = StyleSheet.create({
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: 12,
    rowGap: 6,
  },
  words: {flexGrow: 1, flexShrink: 1, flexBasis: textRoom(130)},
  status: {
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: 12,
    overflow: 'hidden',
  },
});

export default JobOverview;
