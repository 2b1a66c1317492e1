import { hash } from 'node:crypto';
import { getSkillKey } from '@onhand/core/catalog/skills';
import { CONTRACT_TYPES, type ContractType } from '@onhand/core/cv/content';

/** 52 bits, which a number holds exactly. */
const SKILL_HASH_DIGIT_COUNT = 13;

export function toBitMask(bitIndexes: number[]): number {
  return bitIndexes.reduce((mask, bitIndex) => mask | (1 << bitIndex), 0);
}

export function toContractMask(contractTypes: ContractType[]): number {
  return toBitMask(contractTypes.map((type) => CONTRACT_TYPES.indexOf(type)));
}

/** Entries hold hashes, because the keys of 20 long skills would not fit in an index row. */
export function hashSkill(label: string): number {
  return parseInt(hash('md5', getSkillKey(label)).slice(0, SKILL_HASH_DIGIT_COUNT), 16);
}
