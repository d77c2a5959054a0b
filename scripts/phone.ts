import { ensurePhoneAssets } from './tasks/phone-assets';
import { main } from './tasks/main';
import { runExpo } from './tasks/shell';

main(async () => {
  await ensurePhoneAssets();
  const args = process.argv.slice(2);
  await runExpo(args.length ? args : ['start']);
});
