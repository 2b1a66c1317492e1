// Everything that a visitor's Welcome, Stack and CV do not need. Metro moves a module that two
// chunks import into a common chunk, which the first web page loads, so these share one chunk.
import '@/lib/configure-zod';

export { AccountSync } from './account-sync';
export { BlockedUsersScreen } from '@/features/chat/blocks/blocked-users-screen';
export { BusinessScreen, RequireBusiness } from '@/features/contact/business-screen';
export { ChangeEmailScreen } from '@/features/auth/change-email-screen';
export { ConversationsScreen } from '@/features/chat/conversations/conversations-screen';
export { CvPreviewScreen } from '@/features/insights/cv-preview-screen';
export { DevicesScreen } from '@/features/account/devices-screen';
export { EditSectionScreen } from '@/features/cv-editor/edit-section-screen';
export { FiltersScreen } from '@/features/stack/filters-screen';
export { GuidedStartScreen } from '@/features/guided-start/guided-start-screen';
export { HomeScreen } from '@/features/home/home-screen';
export { ImportScreen } from '@/features/cv-import/import-screen';
export { LegalScreen } from '@/features/legal/legal-screen';
export { MyCvScreen } from '@/features/cv-editor/my-cv-screen';
export { NewOfferScreen } from '@/features/offers/form/new-offer-screen';
export { RankScreen } from '@/features/home/rank-screen';
export { RankingRulesScreen } from '@/features/insights/ranking-rules-screen';
export { ReportSheet } from '@/features/report/report-sheet';
export { ReportsScreen } from '@/features/report/reports-screen';
export { SavedScreen } from '@/features/saved/saved-screen';
export { SettingsScreen } from '@/features/settings/settings-screen';
export { ShiftScreen } from '@/features/shifts/shift-screen';
export { ShiftsScreen } from '@/features/shifts/shifts-screen';
export { SignInScreen } from '@/features/auth/sign-in-screen';
export { ThreadScreen } from '@/features/chat/thread/thread-screen';
export { VisibilityScreen } from '@/features/insights/visibility-screen';
