type BrowserLeaveGuard = (confirmLeave: () => Promise<boolean>) => (() => void) | undefined;

/** On phones every way of leaving goes through the navigator, so there is nothing to add. */
export const guardBrowserNavigation: BrowserLeaveGuard = () => undefined;
