import type { Access } from '@learning/core/contract/route';
import { forbidden, Refusal } from '../refusals';
import type { Caller } from './endpoint';

export const bearerToken = (authorization = ''): string | undefined =>
  /^Bearer (\S{1,200})$/i.exec(authorization)?.[1];

export function admit(access: Exclude<Access, 'public'>, caller: Caller | undefined): Caller {
  if (!caller) {
    throw new Refusal(401, 'signed_out', 'Sign in to continue.');
  }
  if (access === 'signedIn') {
    return caller;
  }
  if (!caller.user) {
    throw forbidden('Finish registration first.', 'not_registered');
  }
  const { role } = caller.user;
  if (access === 'admin' && role !== 'admin') {
    throw forbidden('Only an admin can do this.');
  }
  if (access === 'manager' && role === 'learner') {
    throw forbidden('Only a manager or an admin can do this.');
  }
  return caller;
}
