import { videoRoutes } from '@learning/core/contract/video';
import { addEndpoints } from './endpoints';

export const videoApi = addEndpoints(({ query, mutation }) => ({
  joinRoom: mutation(videoRoutes.join, { invalidates: ['Session', 'Roster', 'Calendar', 'Home'] }),
  videoStatus: query(videoRoutes.status),
}));

export const { useJoinRoomMutation, useVideoStatusQuery } = videoApi;
