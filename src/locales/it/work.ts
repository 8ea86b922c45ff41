import type english from '../en/work';

export default {} satisfies typeof english;
