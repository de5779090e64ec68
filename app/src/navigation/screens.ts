import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { approvalScreens } from './routes/approvals';
import { assessmentScreens } from './routes/assessments';
import { communityScreens } from './routes/community';
import { courseScreens } from './routes/courses';
import { homeScreens } from './routes/home';
import { peopleScreens } from './routes/people';
import { sessionScreens } from './routes/sessions';
import { videoScreens } from './routes/video';
import type { Screen } from './screen';

export const SCREENS = {
  ...homeScreens,
  ...peopleScreens,
  ...approvalScreens,
  ...courseScreens,
  ...assessmentScreens,
  ...sessionScreens,
  ...communityScreens,
  ...videoScreens,
};

export type ScreenName = keyof typeof SCREENS;
export type ScreenParams = {
  [Name in ScreenName]: (typeof SCREENS)[Name] extends Screen<infer Params> ? Params : never;
};

export const SCREEN_NAMES = Object.keys(SCREENS) as ScreenName[];

/** `useNavigation`, typed with every screen's name and params. */
export const useAppNavigation = (): NativeStackNavigationProp<ScreenParams> => useNavigation();
