export const WAITER = 1;

export const LYON = 2996944;
export const PARIS = 2988507;
export const VILLEURBANNE = 2968254;
