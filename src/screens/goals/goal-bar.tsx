import {View} from 'react-native';

import QuietText from '../../components/quiet-text';
import ShareBar from '../../components/share-bar';
import Text from '../../components/text';
import {useFormat} from '../../context/language-provider';
import {FULL_PERCENT} from '../../domain/goals';
import {layout, paint, typography} from '../../styles';
import {useJournalTheme} from '../../themes/theme';
import type {ShownStanding} from './use-standing';

interface Props {
  standing: ShownStanding;
}

const GoalBar = ({standing}: Props) => {
  const {t} = useFormat();
  const {ink} = useJournalTheme().accents.goals;
  const {kind, target, progress, percent, show} = standing;
  return (
    <View style={layout.tight}>
      <View style={layout.spread}>
        <QuietText style={[layout.shrink, typography.figure]}>
          {kind === 'percent' || target === null
            ? t('lists.goals.progress')
            : t('lists.goals.standing', {
                progress: show(progress),
                target: show(target),
              })}
        </QuietText>
        <Text variant="titleSmall" style={[typography.figure, paint.ink(ink)]}>
          {`${percent}%`}
        </Text>
      </View>
      <ShareBar
        share={percent / FULL_PERCENT}
        label={t('lists.goals.progress')}
        color={ink}
      />
    </View>
  );
};

export default GoalBar;
