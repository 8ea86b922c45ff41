export {fields} from './fields';
export {layout, textRoom, TOUCH_SIZE} from './layout';
export {paint} from './paint';
export {typography} from './typography';
