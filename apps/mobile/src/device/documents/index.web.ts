import type * as phone from '.';
import { pickDocument } from './pickDocument';
import { MIME_TYPES } from './types';

/** A download may still be reading it, so it is let go only for the next. */
let lastAddress = '';

export const handOver: typeof phone.handOver = ({ name, kind, text }) => {
  URL.revokeObjectURL(lastAddress);
  lastAddress = URL.createObjectURL(new Blob([text], { type: MIME_TYPES[kind] }));
  Object.assign(document.createElement('a'), { href: lastAddress, download: name }).click();
  return Promise.resolve(true);
};

export const pickFile: typeof phone.pickFile = async () => {
  const file = (await pickDocument())?.file;
  return file && { size: file.size, read: async () => new Uint8Array(await file.arrayBuffer()) };
};
