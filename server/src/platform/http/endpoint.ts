import type { User } from '@learning/core/contract/people';
import type { ParamsOf, Route } from '@learning/core/contract/route';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type * as z from 'zod';
import type { Identity } from '../identity';
import type { Scope } from '../scope';

/** The registered, active person behind a request, read afresh each time. */
export type Member = Omit<User, 'avatarUrl'> & { avatarFileId: string | null };

export interface Caller {
  tokenHash: string;
  identity: Identity;
  user: Member | null;
}

export type Authenticate = (scope: Scope, token: string) => Promise<Caller | undefined>;

type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

export interface Call<R extends Route> {
  scope: Scope;
  caller: R['access'] extends 'public' ? undefined : Caller;
  user: R['access'] extends 'public' | 'signedIn' ? undefined : Member;
  params: ParamsOf<R>;
  query: Parsed<R['query']>;
  body: Parsed<R['body']>;
  request: FastifyRequest;
  reply: FastifyReply;
}

type Answer<R extends Route> = R extends { response: z.ZodType } ? z.input<R['response']> : unknown;

export interface Endpoint {
  route: Route;
  handler(call: never): unknown;
}

export const handle = <R extends Route>(
  route: R,
  handler: (call: Call<R>) => Answer<R> | Promise<Answer<R>>,
): Endpoint => ({ route, handler });
