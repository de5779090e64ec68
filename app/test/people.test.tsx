import { expect, test } from '@jest/globals';
import { peopleRoutes } from '@learning/core/contract/people';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { navigationRef } from '../src/navigation/links';
import { renderApp, restartApp, tap } from './support/app';
import { signInAs } from './support/server';

async function pick(label: string, option: RegExp) {
  await tap(label);
  fireEvent.press(await screen.findByRole('radio', { name: option }));
}

test('a half-filled registration survives closing the app', async () => {
  const person = await signInAs(`${randomUUID()}@example.com`);
  await renderApp({ as: person });
  fireEvent.changeText(await screen.findByLabelText('Full name'), 'Amara Diallo');
  await pick('Department', /Sales/);
  await pick('Manager', /Daniel Kim/);

  await restartApp();
  await screen.findByDisplayValue('Amara Diallo');
  await screen.findByRole('button', { name: 'Manager: Daniel Kim' });
  await pick('Job role', /Account manager/);
  await tap('Finish registration');

  await waitFor(() => expect(navigationRef.current?.getCurrentRoute()?.name).toBe('Home'));
  const { id } = await person.call(peopleRoutes.me, {});
  expect(await person.call(peopleRoutes.get, { params: { id } })).toMatchObject({
    name: 'Amara Diallo',
    department: 'Sales',
    manager: { name: 'Daniel Kim' },
  });
});
