import { CONTRACT_TYPES, type ContractType } from '@onhand/core/cv/content';

export function toBitMask(bitIndexes: number[]): number {
  return bitIndexes.reduce((mask, bitIndex) => mask | (1 << bitIndex), 0);
}

export function toContractMask(contractTypes: ContractType[]): number {
  return toBitMask(contractTypes.map((type) => CONTRACT_TYPES.indexOf(type)));
}
