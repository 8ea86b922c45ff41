import {useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';

import Icon from '../../../components/icon';
import IconAction from '../../../components/icon-action';
import QuietText from '../../../components/quiet-text';
import Text from '../../../components/text';
import Touchable from '../../../components/touchable';
import {useFormat} from '../../../context/language-provider';
import type {StoredFile} from '../../../domain/records';
import {useFileUriQuery} from '../../../store/attachments';
import {layout, paint} from '../../../styles';
import {useJournalTheme} from '../../../themes/theme';
import {fileSize} from './file-size';
import PhotoViewer from './photo-viewer';

interface Props {
  file: StoredFile;
  name: string;
  onOpenPdf(): void;
  onRemove(): void;
}

const ICONS = {image: 'image-outline', pdf: 'file-pdf-box'};

const AttachmentRow = ({file, name, onOpenPdf, onRemove}: Props) => {
  const format = useFormat();
  const {t} = format;
  const {colors} = useJournalTheme();
  const {data: uri} = useFileUriQuery(file.localUri);
  const [viewing, setViewing] = useState(false);
  const missing = uri === null;
  const photo = file.kind === 'image' ? uri : null;
  return (
    <View
      testID="attachment"
      style={[styles.card, paint.fill(colors.surfaceVariant)]}>
      <Touchable
        disabled={!uri}
        onPress={photo ? () => setViewing(true) : onOpenPdf}
        style={layout.fill}>
        <View style={[layout.row, styles.content]}>
          {photo ? (
            <Image
              aria-hidden
              source={{uri: photo}}
              // Otherwise Android decodes the whole photo for each thumbnail.
              resizeMethod="resize"
              style={styles.thumbnail}
            />
          ) : (
            <View style={styles.thumbnail}>
              <Icon
                source={missing ? 'file-alert-outline' : ICONS[file.kind]}
                size={32}
                color={colors.onSurfaceVariant}
              />
            </View>
          )}
          <View style={layout.fill}>
            <Text variant="bodyLarge" numberOfLines={1} ellipsizeMode="middle">
              {name}
            </Text>
            <QuietText>
              {missing
                ? t('device.attachments.missing')
                : fileSize(file.sizeBytes, format)}
            </QuietText>
          </View>
        </View>
      </Touchable>
      <IconAction
        icon="close"
        label={t('device.attachments.remove', {name})}
        onPress={onRemove}
      />
      {viewing && photo && (
        <PhotoViewer
          uri={photo}
          name={name}
          onClose={() => setViewing(false)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 4,
    borderRadius: 12,
    overflow: 'hidden',
  },
  content: {padding: 8},
  thumbnail: {
    width: 48,
    height: 48,
    borderRadius: 8,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default AttachmentRow;
