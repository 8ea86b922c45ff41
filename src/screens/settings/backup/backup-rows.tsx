import ListRow from '../../../components/list-row';
import {useFormat} from '../../../context/language-provider';
import {dayOf, formatTime} from '../../../domain/calendar';
import {useStoreSelector} from '../../../store/hooks';
import BackupSheet from './backup-sheet';
import OutcomeNote from './outcome-note';
import {useBackupFlow} from './use-backup-flow';

const BackupRows = () => {
  const {t, date} = useFormat();
  const lastExportAt = useStoreSelector(state => state.settings.lastExportAt);
  const flow = useBackupFlow();
  return (
    <>
      {flow.outcome && !flow.inspected && (
        <OutcomeNote inset outcome={flow.outcome} />
      )}
      <ListRow
        icon="export-variant"
        title={t('backup.export')}
        description={
          lastExportAt
            ? t('backup.lastExport', {
                day: date(dayOf(new Date(lastExportAt)), 'medium'),
                time: formatTime(lastExportAt),
              })
            : t('backup.neverExported')
        }
        onPress={flow.share}
        testID="backup-export"
      />
      <ListRow
        icon="tray-arrow-down"
        title={t('backup.import')}
        description={t('backup.importHint')}
        onPress={flow.pick}
        testID="backup-import"
      />
      <BackupSheet flow={flow} />
    </>
  );
};

export default BackupRows;
