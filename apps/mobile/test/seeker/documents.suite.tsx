import { cvDocumentEndpoints, type CvDraft } from '@onhand/core/contract/cv-document';
import type { OwnCv } from '@onhand/core/contract/own-cv';
import { act, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { BackHandler } from 'react-native';

import { ApiError } from '@/lib/api/errors';

import { api } from '../support/in-memory-api';
import { setOwnCvHandlers } from '../support/own-cv';
import { fillField, pressControl, renderApp } from '../support/render-app';
import { seeker } from '../support/users';

const EMPTY_DRAFT: CvDraft = {
  first_name: '',
  phone: null,
  activity_ids: [],
  city_ids: [],
  contract_types: [],
  skills: [],
  motivation: '',
  experiences: [],
  education: [],
};
const JOB = {
  title: 'Serveur',
  employer: 'Le Zinc',
  start_month: '2023-06',
  end_month: null,
  description: '',
};
const DRAFT_JOB = { ...JOB, has_approximate_dates: false };

async function importDraft(draft: Partial<CvDraft>, savedFields: Partial<OwnCv> = {}) {
  const server = setOwnCvHandlers(savedFields);
  api.setHandler(cvDocumentEndpoints.importCv, () => ({ ...EMPTY_DRAFT, ...draft }));
  await renderApp({ url: '/import', user: seeker });
  await pressControl('Choose a file');
  return server;
}

beforeEach(() => {
  const file = new File(Paths.cache, 'cv.txt');
  file.create({ overwrite: true });
  (getDocumentAsync as jest.Mock).mockResolvedValue({ assets: [{ uri: file.uri }] });
});

describe('import', () => {
  test('saves nothing before the seeker confirms', async () => {
    const server = await importDraft({ skills: ['Juggling'] });
    await screen.findByText('Juggling');
    expect(server.getCv().skills).toEqual([]);
  });

  test('adds to a list without repeating or removing an item', async () => {
    const server = await importDraft(
      { skills: ['JUGGLING', 'Mime'] },
      { skills: ['Magic', 'Juggling'] },
    );
    await pressControl('Save 1 section');
    expect(server.getCv().skills).toEqual(['Magic', 'Juggling', 'Mime']);
  });

  test('keeps a saved text by default', async () => {
    const server = await importDraft(
      { motivation: 'New', skills: ['Mime'] },
      { motivation: 'Old' },
    );
    await pressControl('Save 1 section');
    expect(server.getCv().motivation).toBe('Old');
  });

  test('replaces a saved text once its section is switched on', async () => {
    const server = await importDraft({ motivation: 'New' }, { motivation: 'Old' });
    await pressControl(/Motivation/, 'switch');
    await pressControl('Save 1 section');
    expect(server.getCv().motivation).toBe('New');
  });

  test('has the seeker complete a row that lacks a field', async () => {
    const server = await importDraft({ education: [{ title: 'CAP', school: 'CFA', year: null }] });
    await pressControl('Check: Education');
    await fillField('Year', '2022');
    await pressControl('Done');
    await pressControl('Save 1 section');
    expect(server.getCv().education).toMatchObject([{ title: 'CAP', year: 2022 }]);
  });

  test('the hardware back button returns from a correction to the draft', async () => {
    await importDraft({ education: [{ title: 'CAP', school: 'CFA', year: null }] });
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await pressControl('Check: Education');
    const handleBackPress = addListener.mock.lastCall![1] as () => boolean;
    await act(async () => handleBackPress());
    expect(screen.getByRole('button', { name: 'Check: Education' })).toBeOnTheScreen();
  });

  test('asks for a check of approximate dates', async () => {
    await importDraft({ experiences: [{ ...JOB, has_approximate_dates: true }] });
    await pressControl('Check: Experiences');
    expect(screen.getByLabelText('Start month')).toHaveDisplayValue('06/2023');
  });

  test('asks what to keep when a list would exceed its limit', async () => {
    await importDraft({ activity_ids: [2, 3, 4, 5, 6] });
    expect(await screen.findByText(/Choose what to keep/)).toBeOnTheScreen();
  });

  test('says so when the document holds nothing new', async () => {
    await importDraft({ experiences: [DRAFT_JOB] }, { experiences: [{ ...JOB, id: seeker.id }] });
    expect(await screen.findByText(/nothing to add/)).toBeOnTheScreen();
  });

  test('warns before sections that together publish the CV', async () => {
    await importDraft(
      { first_name: 'Léa', activity_ids: [1] },
      { first_name: '', activity_ids: [] },
    );
    await pressControl('Save 2 sections');
    expect(screen.getByText(/Anyone will be able to read it/)).toBeOnTheScreen();
    await pressControl('Cancel');
  });

  test.each([
    ['scanned_document', /is a scan/],
    ['encrypted_document', /has a password/],
  ] as const)('words %s', async (code, expectedMessage) => {
    setOwnCvHandlers();
    api.setHandler(cvDocumentEndpoints.importCv, () => Promise.reject(new ApiError(code)));
    await renderApp({ url: '/import', user: seeker });
    await pressControl('Choose a file');
    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });
});

test('the PDF opens the share sheet', async () => {
  setOwnCvHandlers();
  api.setHandler(cvDocumentEndpoints.getCvPdf, () => {});
  await renderApp({ url: '/my-cv', user: seeker });
  await pressControl('Share or print my CV');
  await pressControl('Get the PDF');
  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/cv-theo-en\.pdf$/), {
    mimeType: 'application/pdf',
  });
});

test.each(['DocumentPicker/cv.pdf', 'ImagePicker/photo.jpg', 'ImageManipulator/photo.jpg'])(
  'sign-out deletes the cached copy %s',
  async (filePath) => {
    const file = new File(Paths.cache, filePath);
    file.create({ intermediates: true, overwrite: true });
    await renderApp({ url: '/settings', user: seeker });
    await pressControl('Sign out');
    expect(file.exists).toBe(false);
  },
);
