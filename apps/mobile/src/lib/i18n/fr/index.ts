import { account } from './account';
import { auth } from './auth';
import { catalog } from './catalog';
import { chat } from './chat';
import { common } from './common';
import { contact } from './contact';
import { cv } from './cv';
import { cvDetail } from './cv-detail';
import { editor } from './editor';
import { errors } from './errors';
import { home } from './home';
import { notifications } from './notifications';
import { settings } from './settings';
import { stack } from './stack';
import { welcome } from './welcome';

export const fr = {
  account,
  auth,
  catalog,
  chat,
  common,
  contact,
  cv,
  cvDetail,
  editor,
  errors,
  home,
  notifications,
  settings,
  stack,
  welcome,
};
