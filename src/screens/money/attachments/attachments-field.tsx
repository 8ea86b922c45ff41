import {Linking, View} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';

import FieldError from '../../../components/fields/field-error';
import FieldFrame from '../../../components/fields/field-frame';
import Pill from '../../../components/pill';
import {useFormat} from '../../../context/language-provider';
import {MAX_ATTACHMENT_BYTES} from '../../../domain/limits';
import {layout} from '../../../styles';
import AttachmentRow from './attachment-row';
import {fileSize} from './file-size';
import {type Source, useAttachments} from './use-attachments';

const SOURCES: {source: Source; icon: string}[] = [
  {source: 'camera', icon: 'camera-outline'},
  {source: 'library', icon: 'image-outline'},
  {source: 'pdf', icon: 'file-document-outline'},
];

const AttachmentsField = () => {
  const format = useFormat();
  const {t} = format;
  const {files, adding, trouble, add, remove, showPdf} = useAttachments();
  const photos = files.filter(({kind}) => kind === 'image');
  return (
    <FieldFrame label={t('device.attachments.label')}>
      <View style={layout.tight}>
        {files.map(file => (
          <AttachmentRow
            key={file.localUri}
            file={file}
            // The pickers name photos with random letters.
            name={
              file.kind === 'pdf'
                ? file.fileName
                : t('device.attachments.photo', {
                    position: photos.indexOf(file) + 1,
                  })
            }
            onOpenPdf={() => showPdf(file)}
            onRemove={() => remove(file)}
          />
        ))}
      </View>
      {/* Above the buttons: beneath them it could fall off the end of the screen. */}
      {trouble && (
        <FieldError
          message={t(`device.attachments.troubles.${trouble}`, {
            limit: fileSize(MAX_ATTACHMENT_BYTES, format),
          })}
        />
      )}
      {trouble === 'denied' && (
        <View style={layout.wrap}>
          <Pill
            icon="cog-outline"
            label={t('device.openSettings')}
            onPress={() => Linking.openSettings()}
          />
        </View>
      )}
      <View style={layout.wrap}>
        {SOURCES.map(({source, icon}) => (
          <Pill
            key={source}
            icon={icon}
            label={t(`device.attachments.sources.${source}`)}
            spoken={t(`device.attachments.add.${source}`)}
            onPress={() => add(source)}
            testID={`attach-${source}`}
          />
        ))}
        {adding && (
          <ActivityIndicator
            size={20}
            aria-label={t('device.attachments.adding')}
          />
        )}
      </View>
    </FieldFrame>
  );
};

export default AttachmentsField;
