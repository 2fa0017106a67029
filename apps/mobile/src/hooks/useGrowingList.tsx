import { Button } from '@tracker/ui';
import { useState } from 'react';
import { useWords } from '@/i18n/words';

const PAGE_ROWS = 200;

/** For a table inside a scrolling page: a page of rows, and more on request. */
export function useGrowingList<Row>(rows: readonly Row[], pageRows = PAGE_ROWS) {
  const { t } = useWords();
  const [limit, setLimit] = useState(pageRows);
  const shown = rows.slice(0, limit);
  const more = rows.length > limit && (
    <Button
      size="small"
      look="soft"
      label={t('common.showMore')}
      onPress={() => setLimit(limit + pageRows)}
    />
  );
  return { shown, more };
}
