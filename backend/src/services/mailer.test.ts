import { startMailServer } from '../../../dev/server/mailServer';
import { createSmtpMailer } from './mailer';
import { composeResetMail } from './resetMail';

test('a Japanese mail arrives intact over SMTP, and an outage rejects', async () => {
  const server = await startMailServer();
  const mailer = createSmtpMailer(server.url, 'app@example.com');
  const mail = composeResetMail(
    { email: 'taro@example.jp', language: 'ja' },
    '01234567',
    30,
  );
  await mailer.sendMail(mail).finally(server.close);
  expect(server.mails).toMatchObject([
    { ...mail, text: expect.stringContaining(mail.text) },
  ]);
  await expect(mailer.sendMail(mail)).rejects.toThrow('ECONNREFUSED');
});
