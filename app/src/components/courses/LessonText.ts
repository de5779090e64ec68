import { onDemand } from '../onDemand';

export const LessonText = onDemand<{ html: string }>(() => import('./LessonHtml'));
