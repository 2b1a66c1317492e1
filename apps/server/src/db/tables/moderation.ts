import type { Message } from '@onhand/core/contract/chat';
import type { Role } from '@onhand/core/contract/endpoint';
import type { RecruiterProfile } from '@onhand/core/contract/recruiter';
import type { Report } from '@onhand/core/contract/report';
import type { VerificationRequest } from '@onhand/core/contract/verification';
import type { CvContent } from '@onhand/core/cv/content';
import type { Locale } from '@onhand/core/locale';
import type { Generated, GeneratedAlways } from 'kysely';

/** What the reporter could see when they reported it. */
export type ReportedContent =
  | { kind: 'cv'; cv: Omit<CvContent, 'phone' | 'allow_phone'> }
  | { kind: 'business'; profile: RecruiterProfile }
  | { kind: 'thread'; authorRole: Role; messages: Message[] }
  | { kind: 'offer'; summaries: Record<Locale, string>; address: string; note: string };

export interface ModerationTables {
  recruiter_profiles: { verified_at: Date | null; is_verified: GeneratedAlways<boolean> };
  verification_requests: Omit<VerificationRequest, 'created_at'> & {
    /** Changes with every new request, so a decision names exactly what was reviewed. */
    id: Generated<string>;
    recruiter_id: string;
    created_at: Date;
  };
  reports: Omit<Report, 'id' | 'created_at'> & {
    id: Generated<string>;
    /** Null for a signed-out visitor and for a deleted account. */
    reporter_id: string | null;
    /** The account of the content's author, or a later account with the same email. */
    author_id: string | null;
    /** Null if the author's account was deleted before the report. */
    author_email_hash: string | null;
    author_name: string;
    content: ReportedContent;
    photo: Buffer | null;
    created_at: Date;
  };
  suspensions: {
    /** For job payloads, which can outlive the account. */
    id: Generated<number>;
    email_hash: string;
    user_id: string | null;
    reason: string;
    created_at: Date;
    /** Null while the account exists. */
    expires_at: Date | null;
  };
}
