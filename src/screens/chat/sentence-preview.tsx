import {memo} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import CategoryPill from '../../components/category-pill';
import Pill from '../../components/pill';
import {useFormat} from '../../context/language-provider';
import {usePurse} from '../../context/purse';
import {usePreviewQuery} from '../../store/chat';
import {detailPills} from './detail-pills';

interface Props {
  text: string;
}

/** What sending would file. One line, so that the chat does not jump at each key. */
const SentencePreview = ({text}: Props) => {
  const format = useFormat();
  const {t, language} = format;
  const purse = usePurse();
  const {data} = usePreviewQuery({text, language});
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t('chat.preview')}
      tabIndex={0}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      testID="chat-preview"
      contentContainerStyle={styles.pills}>
      {data?.question === 'category' && (
        <Pill icon="help-circle-outline" label={t('chat.willAsk')} />
      )}
      {data && data.question !== 'category' && (
        <>
          <CategoryPill category={data.draft.category} />
          {detailPills(data, format, purse).map((pill, index) => (
            <Pill {...pill} key={index} />
          ))}
        </>
      )}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  pills: {minHeight: 44, alignItems: 'center', paddingHorizontal: 16, gap: 6},
});

export default memo(SentencePreview);
