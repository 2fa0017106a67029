import { handset } from '@/device/testing/handset';
import { onPhone } from '@/device/testing/onPhone';

let mmkv;

beforeEach(() => {
  onPhone('android');
  ({ mmkv } = jest.requireActual('./mmkv'));
});

test('a file first opened on a full disk takes the first write once there is space', () => {
  handset.isDiskFull = true;
  expect(() => mmkv.set('live', 'key', 'early')).toThrow();
  expect(mmkv.get('live', 'key')).toBeUndefined();
  handset.isDiskFull = false;
  mmkv.set('live', 'key', 'late');
  expect(mmkv.get('live', 'key')).toBe('late');
});

test('a file with records is left alone on a full disk, and each failure is reported', () => {
  mmkv.set('workouts', 'key', 'kept');
  handset.isDiskFull = true;
  expect(() => mmkv.set('workouts', 'key', 'lost')).toThrow();
  expect(() => mmkv.remove('workouts', 'key')).toThrow();
  expect([mmkv.get('workouts', 'key'), handset.rewrittenFiles]).toEqual(['kept', []]);
});
