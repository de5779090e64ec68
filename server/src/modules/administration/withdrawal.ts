import { enrollmentRoutes } from '@learning/core/contract/enrollments';
import { handle } from '../../platform/http/endpoint';
import type { ServerModule } from '../../platform/ServerModule';
import { enrollmentDetail } from '../approvals/enrollmentDetail';
import { withdraw } from '../enrollments/withdraw';
import { releaseSeats } from '../sessions/seats';

export const withdrawalModule: ServerModule = {
  endpoints: [
    handle(enrollmentRoutes.withdraw, async ({ scope, user, params: { id }, body }) => {
      await scope.transact(async tx => {
        const { userId, courseId, status } = await withdraw(tx, user, id, body.reason || null);
        if (status === 'active') {
          await releaseSeats(tx, { userId, courseId });
        }
      });
      return enrollmentDetail(scope, user, id);
    }),
  ],
};
