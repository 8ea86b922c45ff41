import {StyleSheet, View} from 'react-native';

import Icon from '../../../components/icon';
import Text from '../../../components/text';
import {useFormat} from '../../../context/language-provider';
import {layout} from '../../../styles';
import {useJournalTheme} from '../../../themes/theme';
import type {Outcome} from './use-backup-flow';

interface Props {
  outcome: Outcome;
  /** Lined up with rows. */
  inset?: boolean;
}

const OutcomeNote = ({
  outcome: {of, missingFiles, zipTooLarge},
  inset,
}: Props) => {
  const {t} = useFormat();
  const {colors} = useJournalTheme();
  const warnings = [
    zipTooLarge && t('backup.zipTooLarge'),
    missingFiles > 0 &&
      t(of === 'import' ? 'backup.notInBackup' : 'backup.notOnPhone', {
        count: missingFiles,
      }),
  ].filter(Boolean);
  return (
    <View style={[layout.row, inset && styles.inset]}>
      <Icon
        source={warnings.length > 0 ? 'alert-outline' : 'check'}
        size={24}
        color={warnings.length > 0 ? colors.error : colors.primary}
      />
      <Text
        role="alert"
        variant="titleSmall"
        style={layout.fill}
        testID={`backup-${of}-done`}>
        {[t(`backup.${of}ed`), ...warnings].join(' ')}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({inset: {padding: 16, paddingBottom: 8}});

export default OutcomeNote;
