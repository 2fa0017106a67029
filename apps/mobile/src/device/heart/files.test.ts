import { onPhone } from '../testing/onPhone';

test('a recording that only partly fits on the disk does not replace the earlier one', async () => {
  onPhone('android', { freeBytes: 2 });
  const { heartFiles } = jest.requireActual('./files');
  heartFiles.write('workout', Uint8Array.of(1, 2));
  expect(() => heartFiles.write('workout', Uint8Array.of(3, 4, 5))).toThrow();
  expect(await heartFiles.read('workout')).toEqual(Uint8Array.of(1, 2));
});
