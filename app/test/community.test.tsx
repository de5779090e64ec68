import { expect, jest, test } from '@jest/globals';
import { forumRoutes } from '@learning/core/contract/forum';
import { screen, waitFor } from '@testing-library/react-native';
import { printToFileAsync } from 'expo-print';
import { renderApp, tap, tapLink } from './support/app';
import { newLearner } from './support/server';

test('app://post/{id} opens the question, from its own id or that of a reply', async () => {
  const learner = await newLearner();
  const question = await learner.call(forumRoutes.create, {
    body: { title: 'Where is room 4?', body: 'I am lost.' },
  });
  const reply = await learner.call(forumRoutes.create, {
    body: { parentId: question.id, body: 'Found it.' },
  });

  await renderApp({ as: learner, link: `app://post/${question.id}` });
  await screen.findByText('Where is room 4?');
  await tapLink('app://post/00000000-0000-4000-8000-000000000001');
  await screen.findByText('Content not found');
  await tapLink(`app://post/${reply.id}`);
  await screen.findByText('Where is room 4?');
  await screen.findByText('Found it.');
});

test('the activity report is handed to expo-print', async () => {
  const print = jest.mocked(printToFileAsync).mockRejectedValue(new Error('No space'));
  const learner = await newLearner();
  await renderApp({ as: learner, link: 'app://reports' });
  await tap('Export PDF');

  await waitFor(() => expect(print).toHaveBeenCalledTimes(1));
  expect(print.mock.calls[0]?.[0]?.html).toContain(
    `<td>Registered</td><td>${learner.user.name}</td>`,
  );
});
