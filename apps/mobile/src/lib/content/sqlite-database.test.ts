import { asContentDatabase } from './sqlite-database';

/** Like a real statement, it answers for whatever was bound to it last. */
function echoingStatement() {
  let bound: unknown[] = [];
  return {
    async executeAsync(params: unknown[]) {
      bound = params;
      return { getAllAsync: async () => bound };
    },
  };
}

test('overlapping queries get their own rows, and later ones reuse the statements', async () => {
  const prepareAsync = jest.fn().mockImplementation(async () => echoingStatement());
  const database = asContentDatabase({ prepareAsync });
  const askBoth = () => Promise.all(['好', '学'].map((glyph) => database.all('SELECT ?', [glyph])));

  expect([await askBoth(), await askBoth()].flat(2)).toEqual(['好', '学', '好', '学']);
  expect(prepareAsync).toHaveBeenCalledTimes(2);
});
