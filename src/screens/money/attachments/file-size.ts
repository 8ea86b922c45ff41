import type {Format} from '../../../locales/format';

export const fileSize = (bytes: number, {number}: Format): string => {
  const kilobytes = Math.ceil(bytes / 1024);
  return kilobytes < 1000
    ? `${number(kilobytes)} kB`
    : `${number(kilobytes / 1024, 1)} MB`;
};
