import { expect, test } from 'vitest';
import { createRecruiter } from '../support/chat';
import { createOffer, sendOffer } from '../support/offers';
import { startServerProcess } from '../support/server-process';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();

test('20 seekers accepting 3 places at once, over two processes, fill exactly 3', async () => {
  const processes = await Promise.all([startServerProcess(server), startServerProcess(server)]);
  const { recruiter, seekers, url } = await createOffer(server, 20, { places: 3 });

  const responses = await Promise.all(
    seekers.map((seeker, index) => processes[index % 2].sendRequest(seeker, `${url}/accept`, {})),
  );

  expect(responses.filter(({ status }) => status === 200)).toHaveLength(3);
  expect(responses.filter(({ status }) => status === 409)).toHaveLength(17);
  expect((await recruiter.get(url)).body).toMatchObject({ status: 'filled', accepted_count: 3 });
  expect(await server.db.selectFrom('bookings').select('id').execute()).toHaveLength(3);
});

test('a seeker accepting two clashing offers at once gets one', async () => {
  const { seekers, url } = await createOffer(server, 5, { places: 5 });
  const { body: otherOffer } = await sendOffer(await createRecruiter(server), seekers, {
    places: 5,
  });

  for (const seeker of seekers) {
    const responses = await Promise.all([
      seeker.post(`${url}/accept`),
      seeker.post(`/offers/${otherOffer.id}/accept`),
    ]);
    const outcomes = responses.map(({ body }) => body.code ?? body.invitation.status);
    expect(outcomes.sort()).toEqual(['accepted', 'shift_conflict']);
  }
});

test('a cancellation that races acceptances leaves no booking', async () => {
  const { recruiter, seekers, url } = await createOffer(server, 6, { places: 6 });
  const responses = await Promise.all([
    ...seekers.map((seeker) => seeker.post(`${url}/accept`)),
    recruiter.post(`${url}/cancel`),
  ]);
  for (const { status } of responses) expect(status).toBeOneOf([200, 409]);
  expect(await server.db.selectFrom('bookings').select('id').execute()).toEqual([]);
});

test('a recruiter and their booked seekers can delete their accounts at once', async () => {
  const { recruiter, seekers, url } = await createOffer(server, 3, { places: 3 });
  for (const seeker of seekers) await seeker.post(`${url}/accept`);
  const responses = await Promise.all([recruiter, ...seekers].map((user) => user.delete('/me')));
  expect(responses.map(({ status }) => status)).toEqual([204, 204, 204, 204]);
});
