import type english from '../en/training';

export default {} satisfies typeof english;
