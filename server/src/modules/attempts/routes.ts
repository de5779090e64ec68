import { attemptRoutes } from '@learning/core/contract/attempts';
import { markingRoutes } from '@learning/core/contract/marking';
import { handle } from '../../platform/http/endpoint';
import type { ServerModule } from '../../platform/ServerModule';
import { setAllowance } from './allowance';
import { latestSheet, markResultSent, saveAnswers, submitAttempt } from './answering';
import { endIfExpired } from './grading';
import { presentAttempt } from './present';
import { lockAttempt } from './records';
import { listResults, readReport } from './results';
import { decideLateAnswers, findLearner, listWaiting, markAttempt } from './reviewing';
import { expireAttempts, readOverview, startAttempt } from './starting';

export const attemptsModule: ServerModule = {
  endpoints: [
    handle(attemptRoutes.overview, ({ scope, user, params }) =>
      readOverview(scope, user, params.id),
    ),
    handle(attemptRoutes.start, ({ scope, user, body }) =>
      startAttempt(scope, user, body.assessmentId),
    ),
    handle(attemptRoutes.get, ({ scope, user, params, query }) =>
      scope.transact(async tx => {
        const learner = user.role === 'admin' ? await findLearner(tx, params.id) : user;
        const attempt = await endIfExpired(tx, await lockAttempt(tx, learner.id, params.id));
        if (learner.id !== user.id) {
          return { ...(await presentAttempt(tx, attempt, 'reviewer')), learner };
        }
        const shown = query.holdResult ? attempt : await markResultSent(tx, attempt);
        return presentAttempt(tx, shown, 'learner');
      }),
    ),
    handle(attemptRoutes.saveAnswers, async ({ scope, user, params, body }) => {
      const attempt = await scope.transact(tx => saveAnswers(tx, user.id, params.id, body));
      return { id: attempt.id, ...latestSheet(attempt), late: attempt.lateState !== null };
    }),
    handle(attemptRoutes.submit, ({ scope, user, params, body }) =>
      scope.transact(async tx =>
        presentAttempt(tx, await submitAttempt(tx, user.id, params.id, body), 'learner'),
      ),
    ),
    handle(markingRoutes.queue, ({ scope, user, query }) => listWaiting(scope, user.id, query)),
    handle(markingRoutes.mark, ({ scope, user, params, body }) =>
      markAttempt(scope, user.id, params.id, body.marks),
    ),
    handle(markingRoutes.decideLate, ({ scope, user, params, body }) =>
      decideLateAnswers(scope, user.id, params.id, body.decision),
    ),
    handle(markingRoutes.setAllowance, ({ scope, params, body }) =>
      scope.transact(tx => setAllowance(tx, params.id, body)),
    ),
    handle(markingRoutes.report, ({ scope, params }) => readReport(scope, params.id)),
    handle(markingRoutes.results, ({ scope, params, query }) =>
      listResults(scope, params.id, query),
    ),
  ],
  timedWork: [{ name: 'expire-attempts', run: expireAttempts }],
};
