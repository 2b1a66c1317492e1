import { randomUUID } from 'node:crypto';
import type { VNode } from 'preact';
import type { Candidate } from '../../candidates/candidate';
import { hasRole } from '../http/staff-route';
import { PATHS } from '../paths';
import { DescriptionList, Disclosure } from '../ui/elements';
import { TextField } from '../ui/forms';
import { defineTexts, useSession, useTexts } from '../ui/page-context';
import { Timestamp } from '../ui/time';
import type { UserDetails } from './user-details';

const TEXTS = defineTexts({
  en: {
    moderation: 'Moderation',
    suspend: 'Suspend the account',
    reason: 'Reason for the suspension',
    reasonHint: 'The user receives it by email. Do not name who reported them.',
    confirmSuspension: 'Confirm the suspension',
    suspendedSince: 'Suspended since',
    liftSuspension: 'Lift the suspension',
    deleteAccount: 'Delete the account',
    deletionEffect:
      'For a suspended user who asks for it. Their data is erased for good, and their email stays suspended.',
    confirmDeletion: 'Confirm the deletion',
    reward: 'Grant a reward',
    rewardTotal: (points: number) => `Rewards so far: ${points} XP. A reward cannot be taken back.`,
    points: 'Points',
    note: 'Note for the audit log',
    grant: 'Grant the points',
  },
  fr: {
    moderation: 'Modération',
    suspend: 'Suspendre le compte',
    reason: 'Motif de la suspension',
    reasonHint: 'La personne le reçoit par e-mail. Ne nommez pas l’auteur du signalement.',
    confirmSuspension: 'Confirmer la suspension',
    suspendedSince: 'Début de la suspension',
    liftSuspension: 'Lever la suspension',
    deleteAccount: 'Supprimer le compte',
    deletionEffect:
      'À la demande de la personne suspendue. Ses données sont effacées définitivement et son e-mail reste suspendu.',
    confirmDeletion: 'Confirmer la suppression',
    reward: 'Accorder une récompense',
    rewardTotal: (points) =>
      `Récompenses reçues\u00a0: ${points} XP. Une récompense est définitive.`,
    points: 'Points',
    note: 'Note pour le journal d’audit',
    grant: 'Accorder les points',
  },
});

export function SuspensionForm({ action }: { action: string }): VNode {
  const texts = useTexts(TEXTS);
  return (
    <Disclosure label={texts.suspend}>
      <form class="stack" method="post" action={action}>
        <TextField name="reason" label={texts.reason} hint={texts.reasonHint} isMultiline />
        <button class="button danger">{texts.confirmSuspension}</button>
      </form>
    </Disclosure>
  );
}

function ModerationForms({ user: { id, suspension } }: { user: UserDetails }): VNode {
  const texts = useTexts(TEXTS);
  const isAdmin = hasRole(useSession().staff, 'admin');
  if (!suspension) return <SuspensionForm action={`${PATHS.users}/${id}/suspend`} />;
  return (
    <>
      <DescriptionList
        entries={[
          [texts.suspendedSince, <Timestamp value={suspension.created_at} />],
          [texts.reason, suspension.reason],
        ]}
      />
      <form class="stack" method="post" action={`${PATHS.users}/${id}/lift-suspension`}>
        <button class="button secondary">{texts.liftSuspension}</button>
      </form>
      {isAdmin && (
        <Disclosure label={texts.deleteAccount}>
          <form class="stack" method="post" action={`${PATHS.users}/${id}/delete`}>
            <p class="small muted">{texts.deletionEffect}</p>
            <button class="button danger">{texts.confirmDeletion}</button>
          </form>
        </Disclosure>
      )}
    </>
  );
}

function RewardForm({ candidate }: { candidate: Candidate }): VNode {
  const texts = useTexts(TEXTS);
  const rewardPoints = candidate.xpEvents
    .filter((event) => event.reason === 'reward')
    .reduce((sum, event) => sum + event.points, 0);
  return (
    <form class="card" method="post" action={`${PATHS.users}/${candidate.id}/reward`}>
      <h2>{texts.reward}</h2>
      <p class="small muted">{texts.rewardTotal(rewardPoints)}</p>
      <input type="hidden" name="reward_id" value={randomUUID()} />
      <TextField name="points" label={texts.points} inputMode="numeric" />
      <TextField name="note" label={texts.note} />
      <button class="button">{texts.grant}</button>
    </form>
  );
}

export function AccountForms({ user }: { user: UserDetails }): VNode {
  const texts = useTexts(TEXTS);
  const isAdmin = hasRole(useSession().staff, 'admin');
  return (
    <div class="stack">
      <section class="card">
        <h2>{texts.moderation}</h2>
        <ModerationForms user={user} />
      </section>
      {isAdmin && user.candidate && <RewardForm candidate={user.candidate} />}
    </div>
  );
}
