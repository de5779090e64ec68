import type { PlannedStep, Step } from '@learning/core/contract/requestViews';
import type { WorkflowStep } from '@learning/core/rules/approval';
import { type SQL, sql } from 'drizzle-orm';
import { preparedSql } from '../../platform/database/statements';
import type { Scope } from '../../platform/scope';
import { approverOf, NOW } from './holding';
import { holderJson, namedSteps, readHolder, type StoredHolder } from './requestRows';

export type StoredPlan = (Step & { holder: StoredHolder })[];

/** Each of `steps` with whoever would hold it if it reached them today. */
export const planJson = (learnerId: SQL, steps: SQL): SQL => sql`(
  select coalesce(jsonb_agg(r.step || jsonb_build_object('holder', ${holderJson}) order by r.place), '[]')
  from (
    select planned.*, ${learnerId} as user_id, ${NOW} as waiting_since,
      ${approverOf(learnerId, sql`planned.step`)} as approver_id
    from jsonb_array_elements(${namedSteps(steps)}) with ordinality planned(step, place)
    offset 0) r)`;

export const readPlan = (plan: StoredPlan): PlannedStep[] =>
  plan.map(step => ({ ...step, holder: readHolder(step.holder, step.approverType) }));

const selectPlan = preparedSql<{ plan: StoredPlan }>(sql`
  select ${planJson(sql`${sql.placeholder('userId')}::uuid`, sql`${sql.placeholder('steps')}::jsonb`)} as plan`);

export async function planSteps(
  scope: Scope,
  userId: string,
  steps: WorkflowStep[],
): Promise<PlannedStep[]> {
  const [row] =
    steps.length > 0
      ? await selectPlan(scope, { userId, steps: JSON.stringify(steps), now: scope.now })
      : [];
  return readPlan(row?.plan ?? []);
}
