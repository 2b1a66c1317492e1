import type { RecruiterProfile } from '@onhand/core/contract/recruiter';
import { BadgeCheck, Zap } from 'lucide';
import type { VNode } from 'preact';
import { type Candidate, getPhotoUrl, isCandidateVisible } from '../../candidates/candidate';
import { toPublicCv } from '../../candidates/public-cv';
import { Avatar, DescriptionList, Icon } from '../ui/elements';
import { defineTexts, useTexts } from '../ui/page-context';
import { Timestamp } from '../ui/time';
import { CvView } from './cv-view';
import type { UserDetails } from './user-details';

export const USER_TEXTS = defineTexts({
  en: {
    roles: { seeker: 'Job seeker', recruiter: 'Recruiter' },
    businessTypes: {
      store: 'Store',
      restaurant: 'Restaurant',
      shop: 'Shop',
      company: 'Company',
      agency: 'Agency',
      other: 'Other',
    },
    languages: { en: 'English', fr: 'French' },
    companyName: 'Company name',
    businessType: 'Business type',
    contactName: 'Contact name',
    email: 'Email',
    language: 'Language',
    signedUp: 'Signed up',
    verified: 'Verified',
    suspended: 'Suspended',
    visible: 'Visible',
    hidden: 'Hidden',
    completion: (percentage: number) => `CV ${percentage}% complete`,
    openAccount: 'View the account',
  },
  fr: {
    roles: { seeker: 'Candidat', recruiter: 'Recruteur' },
    businessTypes: {
      store: 'Magasin',
      restaurant: 'Restaurant',
      shop: 'Boutique',
      company: 'Entreprise',
      agency: 'Agence',
      other: 'Autre',
    },
    languages: { en: 'Anglais', fr: 'Français' },
    companyName: 'Nom de l’établissement',
    businessType: 'Type d’établissement',
    contactName: 'Nom du contact',
    email: 'E-mail',
    language: 'Langue',
    signedUp: 'Inscription',
    verified: 'Vérifié',
    suspended: 'Suspendu',
    visible: 'Visible',
    hidden: 'Masqué',
    completion: (percentage) => `CV complet à ${percentage}\u00a0%`,
    openAccount: 'Voir le compte',
  },
});

export function BusinessView({ profile }: { profile: RecruiterProfile }): VNode {
  const texts = useTexts(USER_TEXTS);
  return (
    <DescriptionList
      entries={[
        [texts.companyName, profile.company_name],
        [texts.businessType, texts.businessTypes[profile.business_type]],
        [texts.contactName, profile.contact_name],
      ]}
    />
  );
}

function CandidateTags({ candidate }: { candidate: Candidate }): VNode {
  const texts = useTexts(USER_TEXTS);
  const isVisible = isCandidateVisible(candidate);
  return (
    <>
      <span class="tag xp">
        <Icon node={Zap} size={12} />
        {candidate.xp} XP
      </span>
      <span class={isVisible ? 'tag' : 'tag neutral'}>
        {isVisible ? texts.visible : texts.hidden}
      </span>
    </>
  );
}

/** The account with its CV or its business. Staff never see a phone number. */
export function UserProfile({ user }: { user: UserDetails }): VNode {
  const texts = useTexts(USER_TEXTS);
  const { candidate, profile } = user;
  return (
    <>
      <div class="row">
        <Avatar name={user.name} photoUrl={getPhotoUrl(user.photo_id, 'thumbnail')} isLarge />
        <div class="stack tight">
          <div>
            <h2>{user.name}</h2>
            <p class="small muted">
              {candidate ? texts.completion(candidate.completionPct) : texts.roles[user.role]}
            </p>
          </div>
          <p class="row wrap">
            {candidate && <CandidateTags candidate={candidate} />}
            {profile?.is_verified && (
              <span class="tag">
                <Icon node={BadgeCheck} size={12} />
                {texts.verified}
              </span>
            )}
            {user.suspension && <span class="tag danger">{texts.suspended}</span>}
          </p>
        </div>
      </div>
      <DescriptionList entries={[[texts.email, user.email]]} />
      {candidate && <CvView cv={toPublicCv(candidate)} />}
      {profile && <BusinessView profile={profile} />}
      <hr />
      <DescriptionList
        entries={[
          [texts.language, texts.languages[user.locale]],
          [texts.signedUp, <Timestamp value={user.created_at} />],
        ]}
      />
    </>
  );
}
