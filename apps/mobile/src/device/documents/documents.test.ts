import { handset } from '../testing/handset';
import { onPhone, pass } from '../testing/onPhone';
import { phone } from '../testing/secureDevice';

const BACKUP = { name: 'backup.json', kind: 'json', text: '{"name":"Übung"}' };

beforeEach(() => phone.files.clear());

test.each(['ios', 'android'])(
  '%s hands a backup over only if all of it fitted on the disk',
  async os => {
    onPhone(os, { freeBytes: 16 });
    const { handOver } = jest.requireActual('.');
    await expect(handOver(BACKUP)).rejects.toThrow();
    expect([phone.files.size, handset.sharedFiles]).toEqual([0, []]);
    handset.freeBytes = 17;
    await handOver(BACKUP);
    expect(handset.sharedFiles.map(({ bytes }) => String(bytes))).toEqual([BACKUP.text]);
  },
);

describe.each([
  ['foreign', 2],
  ['tooLarge', 2 ** 31],
])('a picked file that is %s', (refusal, size) => {
  async function filesLeftOn(os) {
    onPhone(os, { documentToPick: { bytes: Buffer.from('{}'), size } });
    expect(await jest.requireActual('@/services/backup').openBackup()).toBe(refusal);
    await pass();
    return phone.files.size;
  }

  test('leaves no copy on iOS', async () => expect(await filesLeftOn('ios')).toBe(0));

  test('stays on Android, where it is the original', async () =>
    expect(await filesLeftOn('android')).toBe(1));
});
