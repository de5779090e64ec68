import { screen } from '../screen';

export const videoScreens = {
  Room: screen<{ sessionId: string }>({
    path: 'room/:sessionId',
    title: 'Video room',
    onDemand: true,
    load: () => import('../../screens/video/RoomScreen'),
  }),
};
