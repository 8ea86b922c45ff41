import {ActivityIndicator, View} from 'react-native';

import {useFormat} from '../context/language-provider';
import {isProblem} from '../domain/refusal';
import {layout} from '../styles';
import {useJournalTheme} from '../themes/theme';
import ActionButton from './action-button';
import EmptyState from './empty-state';

export interface Loadable {
  error?: object;
  refetch(): unknown;
}

interface Props {
  query: Loadable;
  /** The title of a failure. */
  failed?: string;
}

/** Stands in for what a query has not given yet, or could not. */
const LoadState = ({query: {error, refetch}, failed}: Props) => {
  const {t, problem} = useFormat();
  const {colors} = useJournalTheme();
  return error ? (
    <EmptyState
      testID="load-failed"
      icon="alert-circle-outline"
      title={failed ?? t('common.crashed')}
      hint={isProblem(error) ? problem(error) : undefined}>
      <ActionButton
        mode="contained"
        label={t('common.retry')}
        onPress={refetch}
      />
    </EmptyState>
  ) : (
    <View style={layout.centred}>
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.primary}
      />
    </View>
  );
};

export default LoadState;
