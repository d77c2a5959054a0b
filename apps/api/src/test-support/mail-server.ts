import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback, which asks for a password and keeps what it is given. */
export async function startMailServer() {
  const inbox: { to: string; source: string }[] = [];
  const smtp = new SMTPServer({
    allowInsecureAuth: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: ({ username, password }, _, done) =>
      password === 'p@ss word' ? done(null, { user: username }) : done(new Error('Wrong password')),
    onData: (stream, { envelope }, done) =>
      void text(stream).then((source) => {
        inbox.push({ to: envelope.rcptTo[0].address, source });
        done();
      }),
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const { port } = smtp.server.address() as AddressInfo;
  return {
    settings: { url: `smtp://study:p%40ss%20word@127.0.0.1:${port}`, from: 'study@example.com' },
    codesFor: (email: string) =>
      inbox.filter(({ to }) => to === email).map(({ source }) => /\d{4} \d{4} \d{4}/.exec(source)![0]),
    close: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}
