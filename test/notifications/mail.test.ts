import { createMailSender } from '@planner/server/notifications/senders/create-mail-sender';
import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { startTestServer } from '../support/start-test-server.ts';
import { runSummaryCron, startAccount } from './start-account.ts';

/** Returns the production mail sender, connected to an SMTP server on loopback, and what that receives. */
async function startSmtpServer() {
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onAuth: ({ username, password }, _session, callback) =>
      callback(null, { user: password === 'secret' && username }),
    async onData(stream, { envelope }, callback) {
      messages.push({
        recipients: envelope.rcptTo.map(({ address }) => address),
        source: await readText(stream),
      });
      callback();
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => new Promise((resolve) => smtpServer.close(resolve)));
  const { port } = listener.address();
  const options = {
    from: 'planner@example.com',
    host: '127.0.0.1',
    port,
    user: 'planner',
    password: 'secret',
  };
  return { messages, sendMail: createMailSender(options) };
}

test('two servers mail one summary, only to the account that turned mail on', async () => {
  const { messages, sendMail } = await startSmtpServer();
  const server = await startTestServer({
    now: '2027-03-08T05:00:00Z',
    overrides: { notificationSender: { sendMail } },
  });
  onTestFinished(() => server.close());
  const { accountName } = await startAccount(server, { settings: { isSummaryEmailEnabled: true } });
  await startAccount(server);

  await runSummaryCron('2027-03-08T07:30:00Z', server, await server.startSecondServer());

  expect(messages).toEqual([
    {
      recipients: [`${accountName}@example.com`],
      source: expect.stringContaining('Subject: Today: 0 events, 0 tasks'),
    },
  ]);
});

test('markup in an event title is sent as plain text', async () => {
  const { messages, sendMail } = await startSmtpServer();

  await sendMail({ to: 'user@example.com', subject: 'Today', text: 'First up: <b>Dentist</b>' });

  expect(messages[0].source).toMatch(/Content-Type: text\/plain.*First up: <b>Dentist<\/b>/s);
});
