import {useNavigation} from '@react-navigation/native';

import ActionButton from '../../../components/action-button';
import Heading from '../../../components/heading';
import {useFormat} from '../../../context/language-provider';
import type {JobActivity} from '../../../store/work';
import TaskCard from '../task/task-card';

type Props = Pick<JobActivity, 'job' | 'openTasks' | 'secondsSpent'>;

const JobTasks = ({job, openTasks, secondsSpent}: Props) => {
  const {t, duration} = useFormat();
  const navigation = useNavigation();
  return (
    <>
      <Heading
        title={t('work.job.tasks')}
        aside={
          secondsSpent
            ? t('work.job.spent', {time: duration(secondsSpent)})
            : undefined
        }
      />
      {openTasks.map(task => (
        <TaskCard key={task.id} task={task} jobTitle={null} testID="job-task" />
      ))}
      <ActionButton
        mode="tonal"
        icon="plus"
        label={t('work.job.addTask')}
        onPress={() =>
          navigation.navigate('Editor', {
            blank: {category: 'work', jobId: job.id},
          })
        }
        testID="add-task"
      />
    </>
  );
};

export default JobTasks;
