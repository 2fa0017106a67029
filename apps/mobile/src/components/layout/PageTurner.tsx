import { Pager } from '@tracker/ui';
import type { ComponentProps } from 'react';
import { useWords } from '@/i18n/words';

/** For pages that have only a number. */
export function PageTurner(props: Omit<ComponentProps<typeof Pager>, 'labels'>) {
  const { t } = useWords();
  const current = t('common.page', { page: props.page + 1, count: props.count });
  return (
    <Pager
      labels={{ current, previous: t('common.previous'), next: t('common.next') }}
      {...props}
    />
  );
}
