import { CONTRACT_TYPES, type ContractType } from '@onhand/core/cv/content';
import type { StackEntry } from '../../db/tables/ranking';

/** Stack order. XP and time are negated so that every key ascends and a cursor is one comparison. */
export type SortKey = Pick<StackEntry, 'negated_xp' | 'negated_active_ms' | 'candidate_id'>;

export function toBitMask(bitIndexes: number[]): number {
  return bitIndexes.reduce((mask, bitIndex) => mask | (1 << bitIndex), 0);
}

export function toContractMask(contractTypes: ContractType[]): number {
  return toBitMask(contractTypes.map((type) => CONTRACT_TYPES.indexOf(type)));
}
