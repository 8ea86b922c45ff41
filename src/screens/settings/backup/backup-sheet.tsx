import {StyleSheet} from 'react-native';

import ActionButton from '../../../components/action-button';
import CurrencyChoices from '../../../components/fields/currency-choices';
import QuietText from '../../../components/quiet-text';
import ShareBar from '../../../components/share-bar';
import Sheet from '../../../components/sheet';
import {useFormat} from '../../../context/language-provider';
import {possibleBases} from '../../../domain/backup/defaults';
import Comparison from './comparison';
import OutcomeNote from './outcome-note';
import type {BackupFlow} from './use-backup-flow';

interface Props {
  flow: BackupFlow;
}

/** One dialog for every step, since iOS drops a dialog that opens while another closes. */
const BackupSheet = ({flow}: Props) => {
  const {t} = useFormat();
  const {progress, inspected, outcome} = flow;
  if (progress) {
    const title = t(`backup.tasks.${progress.task}`);
    return (
      <Sheet title={title}>
        <ShareBar share={progress.share} label={title} />
        <QuietText style={styles.last}>{t('backup.keepOpen')}</QuietText>
      </Sheet>
    );
  }
  if (!inspected) {
    return null;
  }
  const cancel = (
    <ActionButton label={t('common.cancel')} onPress={flow.cancel} />
  );
  return flow.baseCurrency ? (
    <Sheet
      title={t('backup.confirm.title')}
      onDismiss={flow.cancel}
      actions={
        <>
          {cancel}
          <ActionButton
            destructive
            mode="tonal"
            label={t('backup.confirm.replace')}
            onPress={flow.confirm}
            testID="backup-import-confirm"
          />
        </>
      }>
      <Comparison inspected={inspected} />
      {outcome && <OutcomeNote outcome={outcome} />}
      <ActionButton
        mode="tonal"
        icon="export-variant"
        label={t('backup.confirm.exportFirst')}
        onPress={flow.share}
        testID="backup-export-first"
      />
    </Sheet>
  ) : (
    <Sheet
      flush
      title={t('backup.askBase')}
      onDismiss={flow.cancel}
      actions={cancel}>
      <CurrencyChoices
        currencies={possibleBases(inspected.backup)}
        onChoose={flow.chooseBase}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({last: {paddingBottom: 12}});

export default BackupSheet;
