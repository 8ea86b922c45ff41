import {useState} from 'react';
import {View} from 'react-native';

import CategoryPill from '../../../components/category-pill';
import Pill from '../../../components/pill';
import Text from '../../../components/text';
import {useFormat} from '../../../context/language-provider';
import {CATEGORIES} from '../../../domain/categories';
import {useAnswerCategoryMutation} from '../../../store/chat';
import {layout} from '../../../styles';
import type {QuestionProps} from './question-props';

const CategoryQuestion = ({entry, onOpen}: QuestionProps) => {
  const {t, language} = useFormat();
  const [answer] = useAnswerCategoryMutation();
  const [showAll, setShowAll] = useState(false);
  const ranked = [
    ...new Set([...(entry.choices ?? [entry.category]), ...CATEGORIES]),
  ];
  return (
    <View>
      <Text variant="titleSmall">{t('chat.ask.category')}</Text>
      <View style={layout.wrap}>
        {(showAll ? ranked : ranked.slice(0, 3)).map(category => (
          <CategoryPill
            key={category}
            category={category}
            onPress={() => answer({entryId: entry.id, category, language})}
            testID={`ask-${category}`}
          />
        ))}
        {showAll ? (
          <Pill
            label={t('common.edit')}
            icon="pencil-outline"
            onPress={onOpen}
            testID="question-edit"
          />
        ) : (
          <Pill
            label={t('chat.ask.others')}
            onPress={() => setShowAll(true)}
            testID="question-more"
          />
        )}
      </View>
    </View>
  );
};

export default CategoryQuestion;
