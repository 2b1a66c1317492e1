import { PRODUCT_NAME } from '@onhand/core/product';
import { BadgeCheck, ChartColumn, Flag, Inbox, LogOut, ScrollText, Users, Zap } from 'lucide';
import type { ComponentChildren, VNode } from 'preact';
import { hasRole } from '../http/staff-route';
import { PATHS } from '../paths';
import { Document } from './document';
import { BackLink, Icon } from './elements';
import { FormAlert } from './forms';
import { defineTexts, useSession, useTexts } from './page-context';

const SECTIONS = [
  { name: 'inbox', role: 'agent', icon: Inbox },
  { name: 'reports', role: 'agent', icon: Flag },
  { name: 'verifications', role: 'agent', icon: BadgeCheck },
  { name: 'users', role: 'agent', icon: Users },
  { name: 'overview', role: 'admin', icon: ChartColumn },
  { name: 'xpRules', role: 'admin', icon: Zap },
  { name: 'audit', role: 'admin', icon: ScrollText },
] as const;

type SectionName = (typeof SECTIONS)[number]['name'];

const TEXTS = defineTexts({
  en: {
    inbox: 'Inbox',
    reports: 'Reports',
    verifications: 'Verifications',
    users: 'Users',
    overview: 'Overview',
    xpRules: 'XP rules',
    audit: 'Audit log',
    skipLink: 'Skip to content',
    signOut: 'Sign out',
    roles: { agent: 'Agent', admin: 'Admin' },
  },
  fr: {
    inbox: 'Messagerie',
    reports: 'Signalements',
    verifications: 'Vérifications',
    users: 'Utilisateurs',
    overview: 'Vue d’ensemble',
    xpRules: 'Barème d’XP',
    audit: 'Journal d’audit',
    skipLink: 'Aller au contenu',
    signOut: 'Se déconnecter',
    roles: { agent: 'Assistance', admin: 'Administration' },
  },
});

interface ShellProps {
  section: SectionName;
  /** Defaults to the section's name. */
  title?: string;
  children: ComponentChildren;
}

function Navigation({ section }: Pick<ShellProps, 'section'>): VNode {
  const texts = useTexts(TEXTS);
  const { staff, queueCounts } = useSession();
  const counts: Partial<Record<SectionName, number>> = queueCounts;
  return (
    <nav id="navigation" data-live>
      {SECTIONS.filter(({ role }) => hasRole(staff, role)).map(({ name, icon }) => (
        <a href={PATHS[name]} aria-current={name === section ? 'page' : undefined}>
          <Icon node={icon} />
          {texts[name]}
          {Boolean(counts[name]) && <span class="count">{counts[name]}</span>}
        </a>
      ))}
    </nav>
  );
}

/** The navigation around `children`, which must hold the element `main#content`. */
export function Shell({ section, title, children }: ShellProps): VNode {
  const texts = useTexts(TEXTS);
  const { staff } = useSession();
  return (
    <Document title={title ?? texts[section]} bodyClass="shell">
      <a class="skip-link" href="#content">
        {texts.skipLink}
      </a>
      <header class="rail">
        <p class="wordmark">{PRODUCT_NAME}</p>
        <Navigation section={section} />
        <form class="account" method="post" action={PATHS.signOut}>
          <div>
            <strong class="small truncated">{staff.name}</strong>
            <p class="caption">{texts.roles[staff.role]}</p>
          </div>
          <button class="button icon-only" aria-label={texts.signOut} title={texts.signOut}>
            <Icon node={LogOut} />
          </button>
        </form>
      </header>
      {children}
    </Document>
  );
}

/** A page with a heading. One with a `title` of its own links back to its section. */
export function SectionPage({ section, title, children }: ShellProps): VNode {
  const texts = useTexts(TEXTS);
  return (
    <Shell section={section} title={title}>
      <main id="content" class="page">
        <div class="row">
          {title && <BackLink href={PATHS[section]} />}
          <h1>{title ?? texts[section]}</h1>
        </div>
        <FormAlert />
        {children}
      </main>
    </Shell>
  );
}
