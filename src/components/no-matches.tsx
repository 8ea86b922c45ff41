import {useFormat} from '../context/language-provider';
import EmptyState from './empty-state';

const NoMatches = () => {
  const {t} = useFormat();
  return (
    <EmptyState
      icon="magnify"
      title={t('common.noMatches')}
      hint={t('common.noMatchesHint')}
    />
  );
};

export default NoMatches;
