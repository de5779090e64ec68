import type { ServerModule } from '../platform/ServerModule';
import type { Settings } from '../platform/settings';
import { assessmentAdministrationModule, commitQuestions } from './administration/assessments';
import { withdrawalModule } from './administration/withdrawal';
import { approvalsModule } from './approvals/routes';
import { listAdministrationModule } from './administration/lists';
import { peopleAdministrationModule } from './administration/people';
import { commitPeople, peopleImportModule } from './administration/peopleImport';
import { assessmentsModule } from './assessments/routes';
import { attemptsModule } from './attempts/routes';
import { calendarModule } from './calendar/routes';
import { certificatesModule } from './certificates/routes';
import { enrollmentsModule } from './enrollments/routes';
import { blogModule } from './community/blog';
import { documentsModule } from './community/documents';
import { forumModule } from './community/forum';
import { surveysModule } from './community/surveys';
import { imagesModule } from './files/images';
import { filesModule } from './files/routes';
import { courseAdministrationModule } from './administration/courses';
import { catalogModule } from './catalog/routes';
import { progressModule } from './progress/routes';
import { homeModule } from './home/routes';
import { notificationsModule } from './notifications/routes';
import { importsModule } from './imports/previews';
import { mailModule } from './mail/sendMail';
import { peopleModule } from './people/routes';
import { reportsModule } from './reports/routes';
import { sessionsModule } from './sessions/routes';
import { recognitionModule } from './recognition/routes';
import { demoSignInModule } from './signIn/demoRoutes';
import { signInModule } from './signIn/routes';
import { systemModule } from './system/routes';
import { videoModule } from './video/routes';

export const modulesFor = (settings: Settings): ServerModule[] => [
  systemModule,
  filesModule,
  imagesModule,
  recognitionModule,
  forumModule,
  surveysModule,
  documentsModule,
  blogModule,
  reportsModule,
  certificatesModule,
  signInModule,
  ...(settings.demo ? [demoSignInModule] : []),
  peopleModule,
  approvalsModule,
  enrollmentsModule,
  withdrawalModule,
  sessionsModule,
  videoModule(),
  calendarModule,
  mailModule,
  importsModule({ people: commitPeople, questions: commitQuestions }),
  catalogModule,
  progressModule,
  courseAdministrationModule,
  assessmentsModule,
  attemptsModule,
  assessmentAdministrationModule,
  homeModule,
  notificationsModule,
  peopleAdministrationModule,
  peopleImportModule,
  listAdministrationModule,
];
