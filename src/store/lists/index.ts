export {useMarkEntryMutation} from './lists.api';
