export {purseApi, usePurseQuery} from './purse.api';
