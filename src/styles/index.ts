export {fields} from './fields';
export {layout, TOUCH_SIZE} from './layout';
export {typography} from './typography';
