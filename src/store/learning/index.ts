export {useResetLearningMutation} from './learning.api';
