import type english from '../en/timers';

export default {} satisfies typeof english;
