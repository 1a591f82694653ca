import { SIGNED_OUT_CLOSE_CODE } from '@reseller/core';
import { TOTP } from 'otpauth';
import { expect, test } from 'vitest';
import { refusal } from '../../../test/support/client.ts';
import { PASSWORD, startWorld } from '../../../test/support/world.ts';

// An https address means a proxy in front, with no further setting.
const world = await startWorld({ worker: false, env: { PUBLIC_URL: 'https://shop.example' } });

async function signInFrom(address, login, password, code?) {
  const response = await fetch(`${world.url}/api/v1/sessions`, {
    method: 'POST',
    headers: { 'x-forwarded-for': address },
    body: JSON.stringify({ login, password, code, deviceName: 'Phone', platform: 'android' }),
  });
  return { status: response.status, ...(await response.json()) };
}

test('a name or an address signs in whatever its case, and a password only exactly', async () => {
  const { id } = await world.reseller({ username: 'ilkbayi' });
  for (const login of ['ILKBAYI', 'İlkbayi', ' ılkbayı ', 'IlkBayi@Example.com']) {
    expect((await world.signIn(login)).id).toBe(id);
  }
  expect((await refusal(world.signIn('ilkbayi', 'Phone', PASSWORD.toUpperCase()))).code).toBe('wrong_credentials');
});

test('a wrong password and an unknown account get the same answer', async () => {
  const { username } = await world.reseller();
  expect(await signInFrom('192.0.2.1', username, 'wrong')).toEqual(await signInFrom('192.0.2.1', 'nobody', 'wrong'));
});

test('a name that differs only in case is taken', async () => {
  await world.reseller({ username: 'Işık' });
  const body = { username: 'ISIK', email: 'other@example.com', password: PASSWORD, role: 'reseller' };
  expect((await refusal(world.staff.api('POST /admin/users', { body }))).fields).toEqual({ username: 'taken' });
});

test('a token in the address signs nobody in', async () => {
  const { token } = await world.reseller();
  expect((await fetch(`${world.url}/api/v1/me?token=${token}&access_token=${token}`)).status).toBe(401);
});

test('a revoked session fails on its next request and loses its socket', async () => {
  const phone = await world.reseller();
  const tablet = await world.signIn(phone.username, 'Tablet');
  const { closed } = await tablet.socket();
  expect((await phone.api('GET /sessions')).items).toMatchObject([{ current: true }, { deviceName: 'Tablet' }]);
  await phone.api('DELETE /sessions/{id}', { params: { id: tablet.sessionId } });
  expect((await refusal(tablet.api('GET /me'))).code).toBe('session_ended');
  expect(await closed).toEqual({ code: SIGNED_OUT_CLOSE_CODE, reason: 'session_ended' });
  expect((await phone.api('GET /me')).id).toBe(phone.id);
});

test('a disabled account is told so, and its old sessions stay ended when it is enabled', async () => {
  const member = await world.reseller();
  const setStatus = (status) =>
    world.staff.api('PATCH /admin/users/{id}', { params: { id: member.id }, body: { status } });
  await setStatus('disabled');
  expect((await refusal(member.api('GET /me'))).code).toBe('account_disabled');
  expect((await refusal(world.signIn(member.username))).code).toBe('account_disabled');
  await setStatus('active');
  expect((await refusal(member.api('GET /me'))).code).toBe('session_ended');
});

test('changing the password needs the old one and ends the other sessions', async () => {
  const phone = await world.reseller();
  const tablet = await world.signIn(phone.username);
  const change = (currentPassword) =>
    phone.api('PUT /me/password', { body: { currentPassword, newPassword: 'another one' } });
  expect((await refusal(change('guess'))).fields).toEqual({ currentPassword: 'wrong_password' });
  await change(PASSWORD);
  expect((await refusal(tablet.api('GET /me'))).code).toBe('session_ended');
  expect((await world.signIn(phone.username, 'Tablet', 'another one')).id).toBe(phone.id);
});

test('a guesser behind the proxy is throttled, while the member still signs in', async () => {
  const { username } = await world.reseller();
  const guesses = await Promise.all(Array.from({ length: 20 }, () => signInFrom('192.0.2.66', username, 'guess')));
  expect(guesses.filter(({ status }) => status === 401).length).toBeLessThanOrEqual(10);
  for (let tries = 0; tries < 10; tries++) await signInFrom('192.0.2.66', username, 'guess');
  expect((await signInFrom('192.0.2.7, 192.0.2.66', username, PASSWORD)).status).toBe(429);
  expect((await signInFrom('192.0.2.7', username, PASSWORD)).status).toBe(201);
});

async function staffWithSecondFactor(username) {
  const body = { username, email: `${username}@example.com`, password: PASSWORD, role: 'staff' };
  await world.staff.api('POST /admin/users', { body });
  const { api } = await world.signIn(username);
  const totp = new TOTP({ secret: (await api('POST /me/second-factor', { body: { password: PASSWORD } })).secret });
  await api('PUT /me/second-factor', { body: { enabled: true, code: totp.generate() } });
  return { nextCode: () => totp.generate({ timestamp: Date.now() + 30_000 }) };
}

test('staff with a second factor need a code, and each code works once', async () => {
  const { nextCode } = await staffWithSecondFactor('depo');
  expect((await signInFrom('192.0.2.8', 'depo', PASSWORD)).error.code).toBe('code_required');
  const next = nextCode();
  expect((await signInFrom('192.0.2.8', 'depo', PASSWORD, next)).status).toBe(201);
  expect((await signInFrom('192.0.2.8', 'depo', PASSWORD, next)).status).toBe(401);
});

test('wrong codes are counted across addresses, and only from those who know the password', async () => {
  const { nextCode } = await staffWithSecondFactor('kasa');
  const guessFromMany = async (password) => {
    const guesses = Array.from({ length: 12 }, (_, at) => signInFrom(`198.51.100.${at}`, 'kasa', password, 'abcdef'));
    return (await Promise.all(guesses)).filter(({ status }) => status === 429).length;
  };
  expect(await guessFromMany('guess')).toBe(0);
  expect((await signInFrom('192.0.2.9', 'kasa', PASSWORD, nextCode())).status).toBe(201);
  expect(await guessFromMany(PASSWORD)).toBe(2);
});

test('a session ends after 30 days unused, and a staff one after 3', async () => {
  const [member, staff] = [await world.reseller(), await world.signIn(world.staff.username)];
  async function answerAfter(days, { api, sessionId }) {
    const lastSeenAt = new Date(Date.now() - days * 86_400_000);
    await world.ctx.db.updateTable('sessions').set({ lastSeenAt }).where('id', '=', sessionId).execute();
    return api('GET /me').then(
      () => 'ok',
      ({ code }) => code,
    );
  }
  expect([await answerAfter(29, member), await answerAfter(31, member)]).toEqual(['ok', 'session_ended']);
  expect([await answerAfter(2, staff), await answerAfter(4, staff)]).toEqual(['ok', 'session_ended']);
});
