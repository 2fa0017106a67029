import type { Result } from '@tracker/core/results/result';
import { Button } from '@tracker/ui';
import { useDigests } from '@/hooks/useDigests';
import { useShareText } from '@/hooks/useShareText';
import { useWords } from '@/i18n/words';
import { resultText } from './resultText';

export function ShareText({ result }: { result: Result }) {
  const words = useWords();
  const history = useDigests();
  const share = useShareText();
  return (
    <Button
      look="light"
      className="grow"
      icon="text"
      label={words.t('text.text')}
      testID="summary-text"
      onPress={() => share(resultText(words, result, history))}
    />
  );
}
