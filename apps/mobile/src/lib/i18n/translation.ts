import type { en } from './en';

type Resources = typeof en;

type WithAnyText<Tree> = {
  [Key in keyof Tree]: Tree[Key] extends string ? string : WithAnyText<Tree[Key]>;
};

/** A namespace in another language: exactly the English keys. */
export type Translation<Namespace extends keyof Resources> = WithAnyText<Resources[Namespace]>;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: Resources;
  }
}
