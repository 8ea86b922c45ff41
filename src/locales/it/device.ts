import type english from '../en/device';

export default {} satisfies typeof english;
