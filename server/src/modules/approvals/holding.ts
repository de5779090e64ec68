import { DEFAULT_PERIODS } from '@learning/core/rules/approval';
import { type SQL, sql } from 'drizzle-orm';

/**
 * Who may decide a step. Every inbox, count, decision, notice and preview is built from this file.
 *
 * The part that follows the people table, `approverOf`, is stored on the request so that an inbox
 * is one index scan. The parts that follow the clock, delegation and escalation, are never stored.
 * The fragments read a request as `r`, and take the placeholders `now` and `viewerId`.
 */

export const NOW = sql`${sql.placeholder('now')}::timestamptz`;
export const VIEWER = sql`${sql.placeholder('viewerId')}::uuid`;

/** The approver of `step` (JSON) for a learner, or null where there is no usable one. */
export const approverOf = (learnerId: SQL, step: SQL, reassignedTo = sql`null::uuid`): SQL => sql`
  coalesce(
    (select id from users chosen where chosen.id = ${reassignedTo} and chosen.active),
    (select usual.id from users usual
      where usual.id = case ${step} ->> 'approverType'
          when 'manager' then (select own.manager_id from users own where own.id = ${learnerId})
          when 'managers_manager' then (
            select above.manager_id from users own join users above on above.id = own.manager_id
            where own.id = ${learnerId})
          when 'person' then (${step} ->> 'approverId')::uuid
        end
        and usual.active and usual.id <> ${learnerId}
        and (usual.role <> 'learner' or ${step} ->> 'approverType' = 'person')))`;

const daysAgo = (column: string, byDefault: number): SQL => sql`
  (select ${NOW} - interval '24 hours' * ${sql.raw(`coalesce(max(${column}), ${byDefault})`)}
    from approval_periods)`;

export const needsReminder = sql`
  (r.held_since <= ${daysAgo('remind_after_days', DEFAULT_PERIODS.remindAfterDays)})`;

export const isEscalated = sql`
  (r.waiting_since <= ${daysAgo('escalate_after_days', DEFAULT_PERIODS.escalateAfterDays)})`;

const isWithAdmins = sql`(r.approver_id is null or ${isEscalated})`;

const delegationsInForce = sql`(
  select approver_id, delegate_id, giver.role = 'admin' as from_admin
  from delegations
  join users giver on giver.id = approver_id and giver.active
  join users taker on taker.id = delegate_id and taker.active
  where starts_at <= ${NOW} and ${NOW} < ends_at)`;

/**
 * For `with recursive`: the viewer, and everyone whose approvals reach them through delegations.
 * `path` holds the people on the way; a learner's own request never passes through them.
 */
export const principals = sql`
  principals(id, is_admin, path) as (
    select id, role = 'admin', array[id] from users where id = ${VIEWER} and active
    union all
    select handed.approver_id, handed.from_admin, path || handed.approver_id
    from principals, lateral (
      select * from ${delegationsInForce} d where d.delegate_id = principals.id offset 0) handed
    where handed.approver_id <> all(path))`;

const holds = sql`
  r.user_id <> all(p.path) and (p.id = r.approver_id or (p.is_admin and ${isWithAdmins}))`;

/** With `principals`: whose authority the viewer would use on `r`, or null if they have none. */
export const actingFor = sql`(
  select p.id from principals p where ${holds}
  order by p.id is distinct from r.approver_id, cardinality(p.path), p.id limit 1)`;

const principalIds = sql`array(select id from principals)`;
const actsAsAdmin = sql`(select bool_or(is_admin) from principals)`;

/** With `principals`: the open requests that the viewer may decide. */
export const inbox = sql`(
  select r.* from (
    -- Three index scans that share no row narrow the requests; \`holds\` decides.
    select * from approval_requests where open and approver_id = any(${principalIds})
    union all
    select * from approval_requests where open and ${actsAsAdmin} and approver_id is null
    union all
    select * from approval_requests r
    where open and ${actsAsAdmin} and ${isEscalated} and approver_id <> all(${principalIds})
  ) r
  where exists (select from principals p where ${holds}))`;

/** Everyone who may decide `r`. Those who stand in for its approver have `for_approver` set. */
export const holders = sql`(
  with recursive chain(id, for_approver, path) as (
    (select r.approver_id, true, array[r.approver_id] where r.approver_id is not null
      union all
      select id, false, array[id] from users
      where role = 'admin' and active and registered_at is not null
        and id <> r.user_id and ${isWithAdmins})
    union all
    select handed.delegate_id, for_approver, path || handed.delegate_id
    from chain, lateral (
      select * from ${delegationsInForce} d where d.approver_id = chain.id offset 0) handed
    where handed.delegate_id <> all(path) and handed.delegate_id <> r.user_id)
  select * from chain)`;
