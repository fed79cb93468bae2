import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { buildAppPath } from '@fresh-sheet/domain/links/appPaths';
import { submitReportContract } from '@fresh-sheet/domain/reports/reportContracts';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as submissionsApi from '@/lib/api/submissions';
import { findData } from '../support/adminClient';
import { fileReport, startReport } from '../support/appFlows';
import { fillField, getHeaderTitle, pressButton, pressByRole } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { buildReportRequest } from '../support/submissionRequests';
import { createSignedInClient } from '../support/testClients';
import { TEST_JPEG_BASE64 } from '../support/testFiles';
import { createTestRink } from '../support/testRinks';
import { createTestUser, deleteTestUser } from '../support/testUsers';

const POSTED_MESSAGE = 'Your report for Cedar Park Rink is posted.';

async function openReports(rinkOverrides: Partial<Rink> = {}) {
  const [rink, user] = await Promise.all([createTestRink(rinkOverrides), createTestUser()]);
  const path = buildAppPath('reports', rink.id);
  const app = await renderApp({ user, path });
  await screen.findByText('No reports yet');
  return { app, rink, user, path };
}

function readReports(rink: Rink) {
  return findData(COLLECTIONS.reports, 'rinkId', rink.id);
}

it('warns of the cooldown of a deleted report, also after a restart', async () => {
  const { app, path } = await openReports();
  await fileReport();
  await screen.findByText(POSTED_MESSAGE);
  await pressButton('More options: Your report');
  await pressButton('Delete report');
  await screen.findByText('Your report is deleted.');
  await app.restart({ path });

  await pressButton('File report');

  expect(await screen.findByText('You just reported here')).toBeOnTheScreen();
});

it("explains the server's refusal when the phone does not know of the earlier report", async () => {
  const { app, rink, user } = await openReports();
  const otherPhone = await createSignedInClient(user);
  await otherPhone.call(
    submitReportContract,
    buildReportRequest({ expectedUid: user.id, rinkId: rink.id }),
  );

  await fileReport();

  await waitFor(() =>
    expect(app.services.dialogs.showAlert).toHaveBeenCalledWith(
      "Your report for Cedar Park Rink wasn't posted",
      'You can file one report per rink every 30 minutes. Try again in 30 min.',
    ),
  );
  expect(screen.queryByText('Pending')).not.toBeOnTheScreen();
});

it('sends a queued report once, with its photo, after a restart', async () => {
  const { app, rink, path } = await openReports();
  await app.setNetwork('offline');
  await startReport();
  await pressButton('Take photo');
  await screen.findByLabelText('Your photo');
  await pressButton(/^Send report/);
  await screen.findByText('Pending');

  await app.restart({ path });
  expect(await screen.findByText('Pending')).toBeOnTheScreen();
  await app.setNetwork('online');

  expect(await screen.findByRole('button', { name: 'View photo' })).toBeOnTheScreen();
  expect(screen.getAllByRole('heading', { name: 'Poor, 2 of 5' })).toHaveLength(1);
  expect(await readReports(rink)).toHaveLength(1);
});

it('shows a report as pending on Rink detail when the connection is dead', async () => {
  const [rink, user] = await Promise.all([createTestRink(), createTestUser()]);
  const app = await renderApp({ user, path: buildAppPath('rink', rink.id) });
  await screen.findByText('No reports yet');
  await app.setNetwork('dead');

  await pressButton('File report');
  await pressByRole('radio', '4, Good');
  await pressButton(/^Send report/);

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
});

it('removes a queued report from the phone when its account is deleted elsewhere', async () => {
  const { user } = await openReports();
  jest.spyOn(submissionsApi, 'sendSubmission').mockReturnValueOnce(new Promise(() => {}));
  await fileReport();
  await screen.findByText('Pending');

  await deleteTestUser(user);

  await waitFor(async () => expect(String(await AsyncStorage.getAllKeys())).not.toContain(user.id));
});

it('stores one report when the first reply is lost', async () => {
  const { app, rink } = await openReports();
  await startReport();
  app.dropNextReply();

  await pressButton(/^Send report/);

  await screen.findByText(POSTED_MESSAGE);
  expect(app.calledFunctionNames.filter((name) => name === 'submitReport')).toHaveLength(2);
  expect(await readReports(rink)).toHaveLength(1);
});

it('counts 280 emoji as 280 characters in the form and on the server', async () => {
  const { rink } = await openReports();
  await startReport();

  await fillField('Note (optional)', '🏒'.repeat(280));
  expect(screen.getByText('280 / 280')).toBeOnTheScreen();
  await pressButton(/^Send report/);

  await screen.findByText(POSTED_MESSAGE);
  expect(await readReports(rink)).toMatchObject([{ note: '🏒'.repeat(280) }]);
});

it('keeps the form open when the report cannot be stored', async () => {
  const { app } = await openReports();
  jest.spyOn(app.services.fileStore, 'writeBase64').mockRejectedValue(new Error('disk full'));
  await startReport();
  await pressButton('Choose photo');
  await screen.findByLabelText('Your photo');

  await pressButton(/^Send report/);

  expect(await screen.findByRole('alert', { name: /Free up some space/ })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: '2, Poor' })).toBeChecked();
});

it('restores the form and its photo when the app is destroyed behind the camera', async () => {
  const { app } = await openReports();
  const { pickPhoto, recoverPendingPhoto } = app.services.photoPicker;
  pickPhoto.mockReturnValue(new Promise(() => {}));
  recoverPendingPhoto.mockResolvedValue({ status: 'picked', jpegBase64: TEST_JPEG_BASE64 });
  await startReport();
  // pressButton would wait for the pick, which never ends.
  fireEvent.press(screen.getByRole('button', { name: 'Take photo' }));

  await app.restart();

  expect(await screen.findByLabelText('Your photo')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: '2, Poor' })).toBeChecked();
});

it('lets the author delete a report from My reports', async () => {
  const { app, rink } = await openReports();
  await fileReport();
  await screen.findByText(POSTED_MESSAGE);
  await app.openLink('my/reports');

  await pressButton('More options: Your report');
  await pressButton('Delete report');

  expect(await screen.findByText('No reports yet')).toBeOnTheScreen();
  expect(await readReports(rink)).toEqual([]);
});

it('says "surface" at a roller rink', async () => {
  await openReports({ surface: 'roller' });
  expect(getHeaderTitle()).toBe('Surface reports');

  await pressButton('File report');

  expect(await screen.findByRole('heading', { name: "How's the surface?" })).toBeOnTheScreen();
});
