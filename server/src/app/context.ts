import type { Command } from 'commander';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { ServerInfo, User } from '@reef/core/account/contract';
import type { RecordKind } from '@reef/core/records/kinds';
import type { Config } from '../config/config';
import type { SealingKey } from '../crypto/sealingKey';
import type { Migrations } from '../db/migrate';
import type { Database } from '../db/tables';

/** What every part of one running server shares. */
export interface Context {
  config: Config;
  db: Database;
  masterKey: SealingKey;
  subjects: readonly Subject[];
  log: FastifyBaseLogger;
  /** Epoch milliseconds. Tests move it. */
  now(): number;
}

export interface Account {
  id: string;
  /** A short stand-in for `id` in the tables that grow large. */
  number: number;
  email: string;
  createdAt: number;
  key: SealingKey;
}

export type FollowUp = (context: Context) => Promise<unknown>;

/** A context whose `db` is a transaction that holds one account's lock. */
export interface AccountTransaction extends Context {
  account: Account;
  /** For what can't be rolled back, such as removing files, or takes long. */
  afterCommit(action: FollowUp): void;
}

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export interface Job {
  name: string;
  everyMs: number;
  run(context: Context): Promise<unknown>;
  /** Brings forward what the job itself put off while the clock was fast. */
  onClockSetBack?(context: Context): Promise<unknown>;
}

/** Opens the operator's database for the length of one command. */
export type WithContext = <T>(
  action: (context: Context) => Promise<T>,
) => Promise<T>;

/** All that a subject adds to the server. */
export interface Subject {
  name: string;
  migrations?: Migrations;
  /** Called at the start, so that a bad setting stops it. */
  settings?: (context: Pick<Context, 'config'>) => unknown;
  /** Routes need a signed-in account unless their config says `public`. */
  routes?(api: Api, context: Context): void | Promise<void>;
  jobs?: readonly Job[];
  commands?(program: Command, withContext: WithContext): void;
  describeUser?(context: Context, account: Account): Promise<Partial<User>>;
  describeServer?(context: Context): Partial<ServerInfo>;
  seedDemo?(context: Context, account: Account): Promise<void>;
  onSignUp?(context: Context, account: Account): Promise<void>;
  /** A deleted tank reports its records too, a page at a time. */
  onRecordsDeleted?(
    transaction: AccountTransaction,
    deleted: { kind: RecordKind; ids: string[] },
  ): Promise<void>;
  onAccountWiped?(transaction: AccountTransaction): Promise<void>;
  /** At the first start on a backup, which lacks all that happened since. */
  onRestore?(context: Context): Promise<unknown>;
  onClose?(context: Context): Promise<void>;
}

declare module 'fastify' {
  interface FastifyInstance {
    context: Context;
  }
  interface FastifyRequest {
    /** Set before the body is read, on every route that is not public. */
    account: Account;
  }
  interface FastifyContextConfig {
    public?: boolean;
  }
}
