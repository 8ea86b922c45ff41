export {fields} from './fields';
export {layout, textRoom, TOUCH_SIZE} from './layout';
export {typography} from './typography';
