import { CV_LABELS } from '@onhand/core/cv/labels';
import type { VNode } from 'preact';
import type { CompleteRow } from '../../../db/bulk';
import { REMOVABLE_CV_PARTS } from '../../moderation/remove-content';
import { PATHS } from '../paths';
import { DescriptionList, Disclosure } from '../ui/elements';
import { useFieldError } from '../ui/forms';
import { useTexts } from '../ui/page-context';
import { SectionPage } from '../ui/shell';
import { Timestamp } from '../ui/time';
import { SuspensionForm } from '../users/account-forms';
import type { UserSummary } from '../users/user-details';
import { ContentCopy } from './content-copy';
import { REPORT_TEXTS } from './texts';

interface ReportPageProps {
  report: CompleteRow<'reports'>;
  /** The reporter and the author, if their accounts exist. */
  users: UserSummary[];
}

function CvPartsField(): VNode {
  const labels = useTexts(CV_LABELS);
  const error = useFieldError('parts');
  return (
    <fieldset class="field-grid" aria-labelledby="removal-effect">
      {REMOVABLE_CV_PARTS.map((part) => (
        <label class="checkbox">
          <input type="checkbox" name="parts" value={part} />
          {labels[part]}
        </label>
      ))}
      {error && <p class="field-error">{error}</p>}
    </fieldset>
  );
}

function DecisionCard({ report }: Pick<ReportPageProps, 'report'>): VNode {
  const texts = useTexts(REPORT_TEXTS);
  const action = `${PATHS.reports}/${report.id}/resolve`;
  return (
    <section class="card">
      <h2>{texts.decision}</h2>
      <form class="stack" method="post" action={action}>
        <button class="button secondary" name="outcome" value="dismissed">
          {texts.dismiss}
        </button>
      </form>
      <Disclosure label={texts.removeContent}>
        <form class="stack" method="post" action={action}>
          <p id="removal-effect" class="small muted">
            {texts.removalEffects[report.kind]}
          </p>
          {report.kind === 'cv' && <CvPartsField />}
          <button class="button danger" name="outcome" value="content_removed">
            {texts.confirmRemoval}
          </button>
        </form>
      </Disclosure>
      {report.author_email_hash && <SuspensionForm action={`${action}?outcome=suspended`} />}
    </section>
  );
}

export function ReportPage({ report, users }: ReportPageProps): VNode {
  const texts = useTexts(REPORT_TEXTS);

  function renderUserLink(userId: string | null): VNode | undefined {
    const user = users.find(({ id }) => id === userId);
    return user && <a href={`${PATHS.users}/${user.id}`}>{user.name}</a>;
  }

  return (
    <SectionPage
      section="reports"
      title={`${texts.kinds[report.kind]} · ${texts.reasons[report.reason]}`}
    >
      <div class="columns">
        <section class="card">
          <h2>{texts.copy}</h2>
          <ContentCopy report={report} />
        </section>
        <div class="stack">
          <div class="card">
            <DescriptionList
              entries={[
                [texts.author, renderUserLink(report.author_id) ?? texts.deletedAccount],
                [texts.reporter, renderUserLink(report.reporter_id) ?? texts.noReporter],
                [texts.details, report.details],
                [texts.received, <Timestamp value={report.created_at} />],
                [
                  texts.outcome,
                  report.outcome && <strong>{texts.outcomes[report.outcome]}</strong>,
                ],
              ]}
            />
          </div>
          {!report.outcome && <DecisionCard report={report} />}
        </div>
      </div>
    </SectionPage>
  );
}
