import { describe, expect, it } from 'vitest';
import { newCredentials, post, signUp } from '../test-support/api-user';
import { HAS_POSTGRES } from '../test-support/databases';
import { runToEnd } from '../test-support/server-process';
import { serversOfTest } from '../test-support/servers-of-test';

const { newFolder, newDatabase, start } = serversOfTest();

describe('--reset-code', () => {
  it.each(HAS_POSTGRES ? ['PGlite', 'PostgreSQL'] : ['PGlite'])('works on %s, running or stopped', async (engine) => {
    const data = ['--data', newFolder()];
    const env = engine === 'PGlite' ? {} : { DATABASE_URL: (await newDatabase()).url };
    const credentials = newCredentials();
    const issue = (email = credentials.email) => runToEnd([...data, '--reset-code', email], env);
    let server = await start(data, env);
    const useCode = async ({ output }: { output: string }) => {
      const [code] = /\d{4} \d{4} \d{4}/.exec(output) ?? [output];
      return (await post(server.send, '/auth/reset-password', { ...credentials, code })).status;
    };
    await signUp(server.send, credentials);

    expect(await useCode(await issue())).toBe(200);
    expect(await issue('Nobody@example.com')).toEqual({
      code: 1,
      output: 'No account has the email nobody@example.com.\n',
    });

    await server.stop();
    const whileStopped = await issue();
    server = await start(data, env);
    expect(await useCode(whileStopped)).toBe(200);
  });

  it('makes no database in a folder that has none', async () => {
    const outcome = await runToEnd(['--data', newFolder(), '--reset-code', 'a@example.com']);
    expect(outcome).toEqual({ code: 1, output: expect.stringContaining('There is no database in') });
  });
});
