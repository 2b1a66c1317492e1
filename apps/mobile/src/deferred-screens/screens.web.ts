import { createElement, use, type FunctionComponent } from 'react';

import type * as Screens from './screens-chunk';

let screensPromise: Promise<typeof Screens> | undefined;

/** Returns the same promise on every call, so that `use` suspends for the first screen only. */
function loadScreens(): Promise<typeof Screens> {
  screensPromise ??= import('./screens-chunk');
  return screensPromise;
}

function deferScreen<Props extends object>(
  selectScreen: (screens: typeof Screens) => FunctionComponent<Props>,
): FunctionComponent<Props> {
  return function DeferredScreen(props) {
    return createElement(selectScreen(use(loadScreens())), props);
  };
}

export const AccountSync = deferScreen((screens) => screens.AccountSync);
export const BlockedUsersScreen = deferScreen((screens) => screens.BlockedUsersScreen);
export const BusinessScreen = deferScreen((screens) => screens.BusinessScreen);
export const ChangeEmailScreen = deferScreen((screens) => screens.ChangeEmailScreen);
export const ConversationsScreen = deferScreen((screens) => screens.ConversationsScreen);
export const CvPreviewScreen = deferScreen((screens) => screens.CvPreviewScreen);
export const DevicesScreen = deferScreen((screens) => screens.DevicesScreen);
export const EditSectionScreen = deferScreen((screens) => screens.EditSectionScreen);
export const FiltersScreen = deferScreen((screens) => screens.FiltersScreen);
export const GuidedStartScreen = deferScreen((screens) => screens.GuidedStartScreen);
export const HomeScreen = deferScreen((screens) => screens.HomeScreen);
export const ImportScreen = deferScreen((screens) => screens.ImportScreen);
export const LegalScreen = deferScreen((screens) => screens.LegalScreen);
export const MyCvScreen = deferScreen((screens) => screens.MyCvScreen);
export const NewOfferScreen = deferScreen((screens) => screens.NewOfferScreen);
export const RankScreen = deferScreen((screens) => screens.RankScreen);
export const RankingRulesScreen = deferScreen((screens) => screens.RankingRulesScreen);
export const ReportSheet = deferScreen((screens) => screens.ReportSheet);
export const ReportsScreen = deferScreen((screens) => screens.ReportsScreen);
export const RequireBusiness = deferScreen((screens) => screens.RequireBusiness);
export const SavedScreen = deferScreen((screens) => screens.SavedScreen);
export const SettingsScreen = deferScreen((screens) => screens.SettingsScreen);
export const ShiftScreen = deferScreen((screens) => screens.ShiftScreen);
export const ShiftsScreen = deferScreen((screens) => screens.ShiftsScreen);
export const SignInScreen = deferScreen((screens) => screens.SignInScreen);
export const ThreadScreen = deferScreen((screens) => screens.ThreadScreen);
export const VisibilityScreen = deferScreen((screens) => screens.VisibilityScreen);
