import type { User } from '@onhand/core/contract/account';
import type { Role } from '@onhand/core/contract/endpoint';
import type { FastifyInstance } from 'fastify';
import type { TransactionContext } from '../db/transaction';
import type { Route } from '../http/route';
import type { Job } from './jobs';
import type { Services } from './services';

export interface BlockChange {
  recruiterId: string;
  candidateId: string;
  blockerRole: Role;
  /** False when the block was removed. The other side may still have a block of its own. */
  isBlocking: boolean;
}

/** What a directory under `features/` contributes to the application. */
export interface Feature {
  routes?: Route[];
  jobs?: Job[];
  /** Adds what the JSON contract does not describe, such as HTML pages or the socket. */
  registerPlugin?: (app: FastifyInstance, services: Services) => Promise<void>;
  /** Returns this feature's part of the account export, under keys of its own. */
  exportUserData?: (services: Services, user: User) => Promise<Record<string, unknown>>;
  /** Erases whatever deleting the `users` row does not cascade to. Runs just before it. */
  eraseUserData?: (context: TransactionContext, user: User) => Promise<void>;
  /** Runs in the transaction that adds or removes a block, with both users locked. */
  handleBlockChange?: (context: TransactionContext, change: BlockChange) => Promise<void>;
  /** Runs in the transaction that suspends the locked user. */
  handleSuspension?: (context: TransactionContext, user: User) => Promise<void>;
}
