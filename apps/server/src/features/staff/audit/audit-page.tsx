import { cursorSchema, type List } from '@onhand/core/contract/endpoint';
import { ScrollText } from 'lucide';
import type { VNode } from 'preact';
import * as z from 'zod';
import type { CompleteRow } from '../../../db/bulk';
import { loadKeysetPage } from '../../../db/keyset-page';
import { definePage } from '../http/staff-route';
import { PATHS } from '../paths';
import { EmptyState, NextPageLink } from '../ui/elements';
import { ListCard } from '../ui/list';
import { defineTexts, useTexts } from '../ui/page-context';
import { SectionPage } from '../ui/shell';
import { Timestamp } from '../ui/time';
import { AUDIT_RETENTION_DAYS } from './audit-log';

const TEXTS = defineTexts({
  en: {
    actions: {
      'staff.added': 'Staff member added',
      'staff.removed': 'Staff member removed',
      'staff.reset': 'Authenticator reset',
      'staff.enrolled': 'Authenticator set up',
      'staff.signed_in': 'Signed in',
      'support.replied': 'Support reply sent',
      'support.closed': 'Support conversation closed',
      'support.reopened': 'Support conversation reopened',
      'report.thread_read': 'Reported conversation read',
      'report.dismissed': 'Report dismissed',
      'report.content_removed': 'Reported content removed',
      'report.suspended': 'Reported account suspended',
      'verification.approved': 'Business verified',
      'verification.rejected': 'Verification rejected',
      'user.viewed': 'Account viewed',
      'user.suspended': 'Account suspended',
      'user.suspension_lifted': 'Suspension lifted',
      'user.deleted': 'Account deleted',
      'xp.reward_granted': 'Reward granted',
      'xp.rules_changed': 'XP rules saved',
    },
    retention: `Entries cannot be edited, and are kept for ${AUDIT_RETENTION_DAYS} days.`,
    emptyState: { title: 'Nothing recorded', body: 'Every staff action appears here.' },
    operator: 'Operator command',
    deletedAccount: 'Deleted account',
    report: 'Report',
  },
  fr: {
    actions: {
      'staff.added': 'Membre de l’équipe ajouté',
      'staff.removed': 'Membre de l’équipe retiré',
      'staff.reset': 'Double authentification réinitialisée',
      'staff.enrolled': 'Double authentification activée',
      'staff.signed_in': 'Connexion',
      'support.replied': 'Réponse d’assistance envoyée',
      'support.closed': 'Conversation d’assistance clôturée',
      'support.reopened': 'Conversation d’assistance rouverte',
      'report.thread_read': 'Conversation signalée lue',
      'report.dismissed': 'Signalement classé sans suite',
      'report.content_removed': 'Contenu signalé retiré',
      'report.suspended': 'Compte signalé suspendu',
      'verification.approved': 'Établissement vérifié',
      'verification.rejected': 'Vérification refusée',
      'user.viewed': 'Compte consulté',
      'user.suspended': 'Compte suspendu',
      'user.suspension_lifted': 'Suspension levée',
      'user.deleted': 'Compte supprimé',
      'xp.reward_granted': 'Récompense accordée',
      'xp.rules_changed': 'Barème d’XP enregistré',
    },
    retention: `Les entrées ne sont pas modifiables et sont conservées ${AUDIT_RETENTION_DAYS} jours.`,
    emptyState: { title: 'Journal vide', body: 'Chaque action de l’équipe s’affiche ici.' },
    operator: 'Commande de l’exploitant',
    deletedAccount: 'Compte supprimé',
    report: 'Signalement',
  },
});

type AuditEntry = CompleteRow<'audit_entries'> & { user_email: string | null };

function EntryRow({ entry }: { entry: AuditEntry }): VNode {
  const texts = useTexts(TEXTS);
  const { user_id, user_email, report_id } = entry;
  return (
    <div class="list-item">
      <div class="grow small">
        <div class="row">
          <strong class="grow">{texts.actions[entry.action]}</strong>
          <span class="caption">
            <Timestamp value={entry.created_at} />
          </span>
        </div>
        <p class="muted">
          {entry.staff_email ?? texts.operator}
          {user_id && ' → '}
          {user_id &&
            (user_email ? (
              <a href={`${PATHS.users}/${user_id}`}>{user_email}</a>
            ) : (
              texts.deletedAccount
            ))}
          {report_id && ' · '}
          {report_id && <a href={`${PATHS.reports}/${report_id}`}>{texts.report}</a>}
        </p>
        <p class="multiline">{entry.details}</p>
      </div>
    </div>
  );
}

function AuditLog({ entries }: { entries: List<AuditEntry> }): VNode {
  const texts = useTexts(TEXTS);
  return (
    <SectionPage section="audit">
      <p class="muted">{texts.retention}</p>
      <ListCard emptyState={<EmptyState icon={ScrollText} {...texts.emptyState} />}>
        {entries.items.map((entry) => (
          <EntryRow entry={entry} />
        ))}
      </ListCard>
      <NextPageLink path={PATHS.audit} cursor={entries.next_cursor} />
    </SectionPage>
  );
}

export const auditPage = definePage({
  path: PATHS.audit,
  role: 'admin',
  inputSchema: z.object({ cursor: cursorSchema.optional() }),
  async render({ db }, { cursor }) {
    const query = db
      .selectFrom('audit_entries')
      .selectAll()
      .select((builder) =>
        builder
          .selectFrom('users')
          .select('email')
          .whereRef('users.id', '=', 'user_id')
          .as('user_email'),
      );
    const entries = await loadKeysetPage(query, { idSchema: z.int(), direction: 'desc', cursor });
    return <AuditLog entries={entries} />;
  },
});
