import { expect, jest, test } from '@jest/globals';
import { assessmentRoutes } from '@learning/core/contract/assessments';
import { certificateRoutes } from '@learning/core/contract/certificates';
import { courseRoutes } from '@learning/core/contract/courses';
import { moduleRoutes } from '@learning/core/contract/modules';
import { sessionRoutes } from '@learning/core/contract/sessions';
import { DAY, HOUR, shift } from '@learning/core/rules/time';
import { saveDocuments } from '@react-native-documents/picker';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { printAsync } from 'expo-print';
import Share from 'react-native-share';
import { renderApp, tap, tapLink } from './support/app';
import { disk } from './support/phone';
import { newLearner, signInAs } from './support/server';

async function givenCourse(title) {
  const admin = await signInAs('admin@example.com');
  const { id } = await admin.call(courseRoutes.create, { body: { title } });
  const params = { id };
  const lesson = { type: 'text', title: 'Lifting', body: 'Bend your knees.' };
  await admin.call(moduleRoutes.create, { params, body: lesson });
  const questions = [
    { type: 'single', text: 'What bends?', options: ['Knees', 'Back'], correct: [0] },
  ];
  await admin.call(assessmentRoutes.save, { params, body: { questions } });
  await admin.call(courseRoutes.update, { params, body: { published: true } });
  return { admin, link: `app://course/${id}` };
}

test('a learner nominates, learns, passes, and saves, shares and prints the certificate', async () => {
  const { link } = await givenCourse('Safe lifting');
  const learner = await newLearner();
  await renderApp({ as: learner, link });
  await tap('Nominate');
  await tap('Start course');
  await screen.findByText('Bend your knees.');
  await tap('Mark complete');
  await tap('Take the assessment');
  await tap('Start assessment');
  fireEvent.press(await screen.findByRole('radio', { name: 'Knees' }));
  await tap('Submit');
  await tap('View certificate');

  const [{ serial }] = (await learner.call(certificateRoutes.list, { query: {} })).items;
  await screen.findByText(`Serial ${serial}`);
  const path = `/cache/handover/Certificate ${serial}.pdf`;
  const uri = `file://${encodeURI(path)}`;

  jest.mocked(saveDocuments).mockResolvedValue([{ uri, name: null, error: null }]);
  jest.mocked(printAsync).mockResolvedValue();
  await tap('Download PDF');
  await waitFor(() =>
    expect(saveDocuments).toHaveBeenCalledWith(expect.objectContaining({ sourceUris: [uri] })),
  );
  expect(disk.get(path).toString('latin1', 0, 5)).toBe('%PDF-');
  await tap('Share');
  await waitFor(() =>
    expect(Share.open).toHaveBeenCalledWith(expect.objectContaining({ url: uri })),
  );
  await tap('Print');
  await waitFor(() => expect(printAsync).toHaveBeenCalledWith({ uri }));
}, 120_000);

test('course and session links open their pages while the app runs', async () => {
  const { admin, link } = await givenCourse('Ladder safety');
  const startAt = shift(new Date().toISOString(), 200 * DAY);
  const session = await admin.call(sessionRoutes.create, {
    body: {
      title: 'Ladder practice',
      type: 'in_person',
      roomName: 'Loading bay',
      startAt,
      endAt: shift(startAt, HOUR),
      capacity: 5,
    },
  });
  await renderApp({ as: await newLearner(), link: 'app://certificates' });
  await screen.findByText('No certificates yet');

  await tapLink(link);
  expect(await screen.findByText('Ladder safety')).toBeOnTheScreen();
  await tapLink(`app://session/${session.id}`);
  expect(await screen.findByText('Ladder practice')).toBeOnTheScreen();
});
