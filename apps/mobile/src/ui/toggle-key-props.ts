/** Phones activate any focused control from a hardware keyboard, so they need no handler. */
export const toggleKeyProps = {};
