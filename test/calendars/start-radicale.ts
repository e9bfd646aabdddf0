import { reservePort } from '@planner/dev-server/reserve-port';
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PASSWORD = 'abcd-efgh-ijkl-mnop';

// The first section that matches applies.
const RIGHTS = [
  ['admin', '.*', 'RrWw'],
  ['.+', '', 'R'],
  ['.+', '{user}', 'R'],
  ['.+', '{user}/holidays', 'r'],
  ['.+', '{user}/[^/]+', 'rw'],
]
  .map(
    ([user, collection, permissions], index) =>
      `[${index}]\nuser: ${user}\ncollection: ${collection}\npermissions: ${permissions}\n`,
  )
  .join('');

function formatCalendarXml(name, component) {
  return `<c:mkcalendar xmlns="DAV:" xmlns:c="urn:ietf:params:xml:ns:caldav"><set><prop>
    <displayname>${name}</displayname>
    <calendar-color xmlns="http://apple.com/ns/ical/">#D9662BFF</calendar-color>
    <c:supported-calendar-component-set><c:comp name="${component}"/></c:supported-calendar-component-set>
  </prop></set></c:mkcalendar>`;
}

/** Starts a Radicale CalDAV server on an ephemeral loopback port, with its data in a temporary directory. */
export async function startRadicale() {
  const directory = await mkdtemp(path.join(tmpdir(), 'radicale-'));
  const usernames = new Set(['admin']);
  const writeUsers = () =>
    writeFile(
      path.join(directory, 'users'),
      [...usernames].map((name) => `${name}:${PASSWORD}\n`),
    );
  await writeUsers();
  await writeFile(path.join(directory, 'rights'), RIGHTS);

  const { port, releasePort } = await reservePort();
  const url = `http://127.0.0.1:${port}`;
  const options = {
    '--config': '',
    '--server-hosts': `127.0.0.1:${port}`,
    '--auth-type': 'htpasswd',
    '--auth-htpasswd-filename': 'users',
    '--auth-htpasswd-encryption': 'plain',
    '--auth-delay': '0',
    '--rights-type': 'from_file',
    '--rights-file': 'rights',
    '--storage-filesystem-folder': 'collections',
  };
  await releasePort();
  const child = spawn('radicale', Object.entries(options).flat(), { cwd: directory, stdio: 'ignore' });
  await once(child, 'spawn');
  const exit = once(child, 'exit');

  async function close() {
    child.kill();
    await exit;
    await rm(directory, { recursive: true });
  }

  /** Sends a request as another user, without the adapter or its libraries. Returns the response text. */
  async function sendAdminRequest(method, requestUrl, body = undefined) {
    const response = await fetch(requestUrl, {
      method,
      body,
      headers: { authorization: `Basic ${btoa(`admin:${PASSWORD}`)}` },
    });
    expect(response.status, `${method} ${requestUrl}`).toBeLessThan(300);
    return response.text();
  }

  /** Creates a user with a writable calendar, a read-only calendar and a task list. */
  async function createUser() {
    const username = `${randomUUID()}@example.com`;
    const homeUrl = `${url}/${encodeURIComponent(username)}/`;
    usernames.add(username);
    await writeUsers();
    await sendAdminRequest('MKCOL', homeUrl);
    await sendAdminRequest('MKCALENDAR', `${homeUrl}work/`, formatCalendarXml('Work', 'VEVENT'));
    await sendAdminRequest('MKCALENDAR', `${homeUrl}holidays/`, formatCalendarXml('Holidays', 'VEVENT'));
    await sendAdminRequest('MKCALENDAR', `${homeUrl}tasks/`, formatCalendarXml('Reminders', 'VTODO'));
    return {
      credentials: { username, password: PASSWORD },
      calendarId: `${homeUrl}work/`,
      readOnlyCalendarId: `${homeUrl}holidays/`,
      revokeAccess() {
        usernames.delete(username);
        return writeUsers();
      },
    };
  }

  try {
    await vi.waitFor(() => sendAdminRequest('OPTIONS', url), { timeout: 30_000 });
  } catch (error) {
    await close();
    throw error;
  }
  return { url, createUser, sendAdminRequest, close };
}
