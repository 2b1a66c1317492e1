import { MARKET } from '@onhand/core/catalog/market';
import type { List } from '@onhand/core/contract/endpoint';
import { BadgeCheck } from 'lucide';
import type { VNode } from 'preact';
import type { CompleteRow } from '../../../db/bulk';
import { buildUrl, PATHS } from '../paths';
import { Avatar, DescriptionList, Disclosure, EmptyState, NextPageLink } from '../ui/elements';
import { TextField } from '../ui/forms';
import { ListCard, ListLink } from '../ui/list';
import { defineTexts, useTexts } from '../ui/page-context';
import { SectionPage } from '../ui/shell';
import type { UserSummary } from '../users/user-details';

const FRENCH_REGISTER_URL = 'https://annuaire-entreprises.data.gouv.fr/rechercher';

const TEXTS = defineTexts({
  en: {
    emptyQueue: { title: 'No request waiting', body: 'New requests appear here, oldest first.' },
    notPending: {
      title: 'This request is no longer waiting',
      body: 'It was decided or replaced, or the business changed its name.',
    },
    request: 'Verification request',
    companyName: 'Name to verify',
    companyNumber: 'Company number',
    openRegister: 'Look up in the public register',
    website: 'Website',
    account: 'Account',
    decision: 'Decision',
    checklist:
      'Check that the name matches the register, and that the email or the website ties this account to the business.',
    approve: 'Mark as verified',
    reject: 'Reject the request',
    reason: 'Reason',
    reasonHint: 'The recruiter receives it, and can ask again.',
    confirmRejection: 'Confirm the rejection',
  },
  fr: {
    emptyQueue: {
      title: 'Aucune demande en attente',
      body: 'Les demandes s’affichent ici, de la plus ancienne à la plus récente.',
    },
    notPending: {
      title: 'Cette demande n’est plus en attente',
      body: 'Elle a été traitée ou remplacée, ou l’établissement a changé de nom.',
    },
    request: 'Demande de vérification',
    companyName: 'Nom à vérifier',
    companyNumber: 'Numéro d’entreprise',
    openRegister: 'Consulter l’annuaire des entreprises',
    website: 'Site web',
    account: 'Compte',
    decision: 'Décision',
    checklist:
      'Vérifiez que le nom correspond au registre, et que l’e-mail ou le site rattache ce compte à l’établissement.',
    approve: 'Marquer comme vérifié',
    reject: 'Refuser la demande',
    reason: 'Motif',
    reasonHint: 'Le recruteur le reçoit et peut refaire une demande.',
    confirmRejection: 'Confirmer le refus',
  },
});

type RequestRow = CompleteRow<'verification_requests'>;
type PendingRequest = RequestRow & Pick<UserSummary, 'email'>;

export function VerificationQueue({ requests }: { requests: List<RequestRow> }): VNode {
  const texts = useTexts(TEXTS);
  return (
    <SectionPage section="verifications">
      <ListCard emptyState={<EmptyState icon={BadgeCheck} {...texts.emptyQueue} />}>
        {requests.items.map((request) => (
          <ListLink
            href={`${PATHS.verifications}/${request.id}`}
            picture={<Avatar name={request.company_name} />}
            title={request.company_name}
            subtitle={`${request.company_number} · ${new URL(request.website).host}`}
            time={request.created_at}
          />
        ))}
      </ListCard>
      <NextPageLink path={PATHS.verifications} cursor={requests.next_cursor} />
    </SectionPage>
  );
}

function RequestReview({ request }: { request: PendingRequest }): VNode {
  const texts = useTexts(TEXTS);
  const action = `${PATHS.verifications}/${request.id}/decide`;
  const registerUrl = buildUrl(FRENCH_REGISTER_URL, { terme: request.company_number });
  return (
    <div class="columns">
      <div class="card">
        <DescriptionList
          entries={[
            [texts.companyName, <strong>{request.company_name}</strong>],
            [texts.companyNumber, request.company_number],
            [
              texts.website,
              <a href={request.website} target="_blank" rel="noreferrer">
                {request.website}
              </a>,
            ],
            [texts.account, <a href={`${PATHS.users}/${request.recruiter_id}`}>{request.email}</a>],
          ]}
        />
        {MARKET.homeCountry === 'FR' && (
          <a class="button secondary" href={registerUrl} target="_blank" rel="noreferrer">
            {texts.openRegister}
          </a>
        )}
      </div>
      <section class="card">
        <h2>{texts.decision}</h2>
        <p class="small muted">{texts.checklist}</p>
        <form class="stack" method="post" action={action}>
          <button class="button" name="status" value="approved">
            {texts.approve}
          </button>
        </form>
        <Disclosure label={texts.reject}>
          <form class="stack" method="post" action={action}>
            <TextField
              name="rejection_reason"
              label={texts.reason}
              hint={texts.reasonHint}
              isMultiline
            />
            <button class="button danger" name="status" value="rejected">
              {texts.confirmRejection}
            </button>
          </form>
        </Disclosure>
      </section>
    </div>
  );
}

export function VerificationPage({ request }: { request: PendingRequest | undefined }): VNode {
  const texts = useTexts(TEXTS);
  return (
    <SectionPage section="verifications" title={texts.request}>
      {request ? (
        <RequestReview request={request} />
      ) : (
        <EmptyState icon={BadgeCheck} {...texts.notPending} />
      )}
    </SectionPage>
  );
}
