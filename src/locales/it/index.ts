import type english from '../en';
import backup from './backup';
import backupErrors from './backup-errors';
import chat from './chat';
import common from './common';
import device from './device';
import editor from './editor';
import errors from './errors';
import lists from './lists';
import money from './money';
import settings from './settings';
import timers from './timers';
import training from './training';
import work from './work';

export default {
  backup,
  chat,
  common,
  device,
  editor,
  lists,
  money,
  settings,
  timers,
  training,
  work,
  errors: {...errors, ...backupErrors},
} satisfies typeof english;
