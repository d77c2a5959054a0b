import { ensureWholeContent } from './tasks/content';
import { main } from './tasks/main';
import { ensurePhoneAssets } from './tasks/phone-assets';
import { runExpo } from './tasks/shell';

/** A release variant or configuration, or the bundles and native projects that a store's build is made from. */
const RELEASE_ARGUMENT = /release$|^(export|prebuild)\b/i;

main(async () => {
  const args = process.argv.slice(2);
  if (args.some((arg) => RELEASE_ARGUMENT.test(arg))) await ensureWholeContent();
  await ensurePhoneAssets();
  await runExpo(args.length ? args : ['start']);
});
