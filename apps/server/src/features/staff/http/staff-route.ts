import type { VNode } from 'preact';
import type * as z from 'zod';
import type { StaffRole } from '../../../db/tables/staff';
import type { TransactionContext } from '../../../db/transaction';
import type { Feature } from '../../../lib/feature';
import type { Services } from '../../../lib/services';
import type { StaffMember } from '../accounts/members';

interface RenderContext extends Services {
  staff: StaffMember;
  now: Date;
}

export interface ActionContext extends TransactionContext {
  staff: StaffMember;
  /** The features that hold user data, whose hooks a suspension or a deletion runs. */
  features: Feature[];
}

interface RouteBase<Input> {
  path: string;
  /** An admin may also do whatever an agent may. */
  role: StaffRole;
  inputSchema: z.ZodType<Input>;
}

export interface StaffPage<Input = unknown> extends RouteBase<Input> {
  method: 'GET';
  render(context: RenderContext, input: Input): Promise<VNode>;
}

interface StaffAction<Input = unknown> extends RouteBase<Input> {
  method: 'POST';
  /** Shown again, with the error, if the action fails. */
  formPage: StaffPage;
  /** Runs in a transaction, and returns the URL to redirect to. */
  run(context: ActionContext, input: Input): Promise<string>;
}

export type StaffRoute = StaffPage | StaffAction;

export function definePage<Input>(page: Omit<StaffPage<Input>, 'method'>): StaffPage {
  return { ...page, method: 'GET' };
}

export function defineAction<Input>(action: Omit<StaffAction<Input>, 'method'>): StaffAction {
  return { ...action, method: 'POST' };
}

export function hasRole(staff: StaffMember, role: StaffRole): boolean {
  return staff.role === 'admin' || staff.role === role;
}
