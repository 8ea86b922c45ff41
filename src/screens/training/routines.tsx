import {ScrollView} from 'react-native';

import ActionButton from '../../components/action-button';
import EmptyState from '../../components/empty-state';
import IconAction from '../../components/icon-action';
import LoadState from '../../components/load-state';
import Screen from '../../components/screen';
import {useFormat} from '../../context/language-provider';
import type {ScreenProps} from '../../routes';
import {useRoutinesQuery} from '../../store/training';
import {layout} from '../../styles';
import {useJournalTheme} from '../../themes/theme';
import RoutineCard from './routine/routine-card';

type Props = ScreenProps<'Routines'>;

const Routines = ({navigation}: Props) => {
  const {t} = useFormat();
  const {accents} = useJournalTheme();
  const query = useRoutinesQuery();
  const create = {
    label: t('training.routines.new'),
    onPress: () => navigation.navigate('RoutineForm'),
  };
  return (
    <Screen
      title={t('training.routines.title')}
      actions={<IconAction {...create} icon="plus" testID="new-routine" />}>
      {query.data ? (
        <ScrollView
          contentContainerStyle={
            query.data.length > 0 ? layout.page : layout.centred
          }>
          {query.data.map(routine => (
            <RoutineCard
              key={routine.id}
              routine={routine}
              onEdit={() =>
                navigation.navigate('RoutineForm', {routineId: routine.id})
              }
              // In place of this screen, so that saving shows the session in its list.
              onStart={() =>
                navigation.replace('Editor', {
                  blank: {category: 'training', routineId: routine.id},
                })
              }
            />
          ))}
          {query.data.length === 0 && (
            <EmptyState
              icon="clipboard-list-outline"
              accent={accents.training}
              title={t('training.routines.empty')}
              hint={t('training.routines.emptyHint')}>
              <ActionButton {...create} mode="contained" />
            </EmptyState>
          )}
        </ScrollView>
      ) : (
        <LoadState query={query} />
      )}
    </Screen>
  );
};

export default Routines;
