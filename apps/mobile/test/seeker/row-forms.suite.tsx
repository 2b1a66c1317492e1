import { fireEvent, screen } from '@testing-library/react-native';

import { setOwnCvHandlers } from '../support/own-cv';
import { fillField, pressControl, renderApp } from '../support/render-app';
import { seeker } from '../support/users';

let server: ReturnType<typeof setOwnCvHandlers>;

beforeEach(() => {
  server = setOwnCvHandlers();
});

test.each([
  ['experiences', 'Add an experience'],
  ['education', 'Add a diploma or course'],
  ['slots', 'Add other hours'],
] as const)('blank %s rows do not block Save', async (section, addLabel) => {
  const app = await renderApp({ url: `/edit/${section}`, user: seeker });
  await pressControl(addLabel);
  await pressControl('Save');
  expect(app.getPathname()).toBe('/my-cv');
  expect(server.getCv()[section]).toEqual([]);
});

test('a complete row is saved without the blank one after it', async () => {
  await renderApp({ url: '/edit/experiences', user: seeker });
  await fillField('Job title', 'Waiter');
  await fillField('Employer or organisation', 'Café des Pentes');
  await fillField('Start month', '06/2024');
  await pressControl('Add an experience');
  await pressControl('Save');
  expect(server.getCv().experiences).toMatchObject([{ title: 'Waiter', start_month: '2024-06' }]);
});

test('the error of a row that follows a blank one stays on that row', async () => {
  await renderApp({ url: '/edit/education', user: seeker });
  await pressControl('Add a diploma or course');
  fireEvent.changeText(screen.getAllByLabelText('Year')[1]!, '2020');
  await pressControl('Save');
  const [blankRowField, partialRowField] = screen.getAllByLabelText('Diploma or course');
  expect(blankRowField).not.toHaveProp('accessibilityHint', 'This is required.');
  expect(partialRowField).toHaveProp('accessibilityHint', 'This is required.');
});
