import type { VNode } from 'preact';
import type { CompleteRow } from '../../../db/bulk';
import { DescriptionList, MessageBubble } from '../ui/elements';
import { useLocale, useTexts } from '../ui/page-context';
import { Timestamp } from '../ui/time';
import { CvView } from '../users/cv-view';
import { BusinessView } from '../users/user-profile';
import { REPORT_TEXTS } from './texts';

export function ContentCopy({ report }: { report: CompleteRow<'reports'> }): VNode {
  const texts = useTexts(REPORT_TEXTS);
  const locale = useLocale();
  const { content, photo } = report;
  const authorName = report.author_name || texts.deletedAccount;

  switch (content.kind) {
    case 'cv':
      return (
        <>
          {photo && (
            <img
              class="photo"
              src={`data:image/webp;base64,${photo.toString('base64')}`}
              alt={texts.photo}
            />
          )}
          <h3>{content.cv.first_name}</h3>
          <CvView cv={content.cv} />
        </>
      );
    case 'business':
      return <BusinessView profile={content.profile} />;
    case 'offer':
      return (
        <DescriptionList
          entries={[
            [texts.shift, content.summaries[locale]],
            [texts.address, content.address],
            [texts.note, content.note],
          ]}
        />
      );
    case 'thread':
      return (
        <>
          <p class="small muted">{texts.threadNotice}</p>
          <ol class="messages">
            {content.messages.map(({ seq, text, sender_role, created_at }) => (
              <MessageBubble seq={seq} text={text} isOutgoing={sender_role !== content.authorRole}>
                <Timestamp value={created_at} />
                {` · ${sender_role === content.authorRole ? authorName : texts.reporterMessage}`}
              </MessageBubble>
            ))}
          </ol>
        </>
      );
  }
}
