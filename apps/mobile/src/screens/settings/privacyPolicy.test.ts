import { readFileSync } from 'node:fs';
import { LANGUAGES } from '@/i18n/languages';

test('the privacy page is the app’s policy in every language, and nothing else', () => {
  const policies = Object.values(LANGUAGES).flatMap(({ translation: { phone } }) => [
    `## ${phone.policyTitle}`,
    ...Object.values(phone.policy).flatMap(({ title, body }) => [`### ${title}`, body]),
  ]);
  const paragraphs = readFileSync('docs/privacy.md', 'utf8')
    .trim()
    .split(/(?:\r?\n){2}/);
  expect(paragraphs.map(text => text.replace(/\s+/g, ' '))).toEqual([
    '# Interval Workout Tracker',
    ...policies,
  ]);
});
