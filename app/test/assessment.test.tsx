import { expect, test } from '@jest/globals';
import { assessmentRoutes } from '@learning/core/contract/assessments';
import { courseRoutes } from '@learning/core/contract/courses';
import { enrollmentRoutes } from '@learning/core/contract/enrollments';
import { moduleRoutes } from '@learning/core/contract/modules';
import { progressRoutes } from '@learning/core/contract/progress';
import { fireEvent, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { renderApp, restartApp, setOnline, tap } from './support/app';
import { newLearner, signInAs } from './support/server';

test('a timed attempt ticks natively, survives a kill offline, and is scored', async () => {
  const admin = await signInAs('admin@example.com');
  const { id } = await admin.call(courseRoutes.create, { body: { title: 'Fire safety' } });
  const params = { id };
  const lesson = await admin.call(moduleRoutes.create, {
    params,
    body: { type: 'text', title: 'Exits', body: 'Walk.' },
  });
  const questions = [
    { type: 'single', text: 'How do you leave?', options: ['Walk', 'Run'], correct: [0] },
    { type: 'truefalse', text: 'Take the lift.', correct: [1] },
  ];
  await admin.call(assessmentRoutes.save, { params, body: { timeLimitMin: 10, questions } });
  await admin.call(courseRoutes.update, { params, body: { published: true } });
  const learner = await newLearner();
  await learner.call(enrollmentRoutes.create, { body: { courseId: id } });
  await learner.call(progressRoutes.complete, { params: { id: lesson.id } });

  const link = `app://assessment/${id}`;
  await renderApp({ as: learner, link });
  await tap('Start assessment');
  fireEvent.press(await screen.findByRole('radio', { name: 'Walk' }));
  await screen.findByText(/^09:[0-5]\d$/);
  expect(NativeModules.RNBackgroundTimer.setTimeout).toHaveBeenCalled();

  await setOnline(false);
  await tap('Next question');
  fireEvent.press(await screen.findByRole('radio', { name: 'False' }));
  await screen.findByText('Answers saved on this device');
  await restartApp({ link });
  await tap('Resume assessment');
  expect(await screen.findByRole('radio', { name: 'False' })).toBeChecked();

  await setOnline(true);
  await tap('Submit');
  await screen.findByText('100%');
  expect(screen.getByText('+20 points')).toBeOnTheScreen();
});
