import {Image, Modal, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import IconAction from '../../../components/icon-action';
import Text from '../../../components/text';
import {useFormat} from '../../../context/language-provider';
import {layout} from '../../../styles';
import {useJournalTheme} from '../../../themes/theme';

interface Props {
  uri: string;
  name: string;
  onClose(): void;
}

const PhotoViewer = ({uri, name, onClose}: Props) => {
  const {t} = useFormat();
  const {colors} = useJournalTheme();
  const {top, bottom} = useSafeAreaInsets();
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={name}
      onRequestClose={onClose}>
      <View
        testID="photo-viewer"
        style={[
          layout.fill,
          {
            paddingTop: top,
            paddingBottom: bottom,
            backgroundColor: colors.background,
          },
        ]}>
        <View style={[layout.row, styles.bar]}>
          <IconAction
            icon="close"
            label={t('common.close')}
            onPress={onClose}
          />
          <Text role="heading" variant="titleLarge" style={layout.shrink}>
            {name}
          </Text>
        </View>
        <ScrollView maximumZoomScale={4} contentContainerStyle={layout.fill}>
          <Image
            aria-label={name}
            source={{uri}}
            resizeMode="contain"
            style={layout.fill}
          />
        </ScrollView>
      </View>
    </Modal>
  );
};

const styles = StyleSheet.create({
  bar: {padding: 8},
});

export default PhotoViewer;
