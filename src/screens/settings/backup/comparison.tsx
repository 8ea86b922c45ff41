import {StyleSheet, View} from 'react-native';

import QuietText from '../../../components/quiet-text';
import Text from '../../../components/text';
import {useFormat} from '../../../context/language-provider';
import {dayOf} from '../../../domain/calendar';
import type {Inspected} from '../../../store/backup';
import {layout, textRoom, typography} from '../../../styles';

interface Props {
  inspected: Inspected;
}

const COMPARED = [
  'entries',
  'transactions',
  'wallets',
  'subscriptions',
  'attachments',
  'sessions',
  'routines',
  'jobs',
  'timers',
] as const;

/** What the journal holds now, beside what the backup would put in its place. */
const Comparison = ({inspected: {backup, current}}: Props) => {
  const {t, date, number} = useFormat();
  const cell = [typography.figure, typography.right, styles.cell];
  return (
    <>
      <QuietText variant="bodyLarge">
        {t('backup.confirm.message', {
          day: date(dayOf(new Date(backup.exportedAt)), 'medium'),
        })}
      </QuietText>
      <View style={layout.tight} testID="backup-comparison">
        <View style={styles.row}>
          <QuietText style={cell}>{t('backup.confirm.now')}</QuietText>
          <QuietText style={cell}>{t('backup.confirm.backup')}</QuietText>
        </View>
        {COMPARED.filter(it => current[it] > 0 || backup[it].length > 0).map(
          table => (
            <View key={table} accessible style={styles.row}>
              <Text variant="bodyMedium" style={styles.label}>
                {t(`backup.tables.${table}`)}
              </Text>
              <View style={styles.row}>
                <QuietText style={cell}>{number(current[table])}</QuietText>
                <Text variant="bodyMedium" style={[cell, typography.strong]}>
                  {number(backup[table].length)}
                </Text>
              </View>
            </View>
          ),
        )}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end'},
  label: {flexGrow: 1, flexBasis: textRoom(100)},
  cell: {minWidth: textRoom(64), paddingLeft: 8},
});

export default Comparison;
