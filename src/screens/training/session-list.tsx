import Heading from '../../components/heading';
import {useFormat} from '../../context/language-provider';
import {useSessionsInfiniteQuery} from '../../store/training';
import CategoryList from '../categories/category-list';
import type {ListProps} from '../categories/category-view';
import {useListScope} from '../categories/use-list-scope';
import SessionCard from './session-card';
import TrainingSummary from './training-summary';

type Props = ListProps;

const SessionList = (props: Props) => {
  const {t, day} = useFormat();
  const scope = useListScope(props.month);
  const {month, search} = scope;
  const pages = useSessionsInfiniteQuery({month, search});
  return (
    <CategoryList
      category="training"
      scope={scope}
      pages={pages}
      summary={<TrainingSummary month={month} />}
      emptyTitle={t('training.empty')}
      example={t('training.example')}
      keyOf={row => row.session.id}
      renderAbove={({session}, above) =>
        session.date !== above?.session.date && (
          <Heading title={day(session.date)} />
        )
      }
      renderRow={row => <SessionCard row={row} />}
    />
  );
};

export default SessionList;
