import { account } from './account';
import { auth } from './auth';
import { availability } from './availability';
import { catalog } from './catalog';
import { chat } from './chat';
import { common } from './common';
import { contact } from './contact';
import { cv } from './cv';
import { cvDetail } from './cv-detail';
import { documents } from './documents';
import { editor } from './editor';
import { errors } from './errors';
import { home } from './home';
import { insights } from './insights';
import { legal } from './legal';
import { notifications } from './notifications';
import { offers } from './offers';
import { onboarding } from './onboarding';
import { saved } from './saved';
import { settings } from './settings';
import { stack } from './stack';
import { trust } from './trust';
import { welcome } from './welcome';

export const fr = {
  account,
  auth,
  availability,
  catalog,
  chat,
  common,
  contact,
  cv,
  cvDetail,
  documents,
  editor,
  errors,
  home,
  insights,
  legal,
  notifications,
  offers,
  onboarding,
  saved,
  settings,
  stack,
  trust,
  welcome,
};
