import { groupBy, type Template } from '@tracker/core';
import { Button, EmptyBox } from '@tracker/ui';
import { useMemo, useRef } from 'react';
import { FlatList } from 'react-native';
import { ParticipantsEditor, useParticipants } from '@/components/Participants';
import { SCROLL_PROPS, TabScreen } from '@/components/Screen';
import { useRevealFocusedInput } from '@/components/useRevealFocusedInput';
import { useStartWorkout } from '@/components/useStartWorkout';
import { useWords } from '@/i18n/words';
import { useAppNavigation } from '@/navigation/routes';
import { useHistory } from '@/stores/history';
import { useTemplates } from '@/stores/templates';
import { TemplateItem } from './TemplateItem';

export function TemplatesScreen() {
  const { t } = useWords();
  const navigation = useAppNavigation();
  const templates = useTemplates();
  const { digests } = useHistory();
  const attempts = useMemo(() => groupBy(digests, digest => digest.templateId), [digests]);
  const people = useParticipants();
  const startWorkout = useStartWorkout();
  const list = useRef<FlatList<Template>>(null);
  useRevealFocusedInput(() => list.current?.getScrollResponder());

  function start({ id: templateId, routine }: Template) {
    const participants = people.read();
    if (participants)
      startWorkout({ templateId, routine, participants }, () => navigation.navigate('Live'));
  }

  return (
    <TabScreen title={t('common.templates')} caption={t('templates.caption')}>
      <FlatList
        ref={list}
        {...SCROLL_PROPS}
        data={templates}
        renderItem={({ item }) => (
          <TemplateItem
            template={item}
            attempts={attempts.get(item.id) ?? []}
            onStart={() => start(item)}
          />
        )}
        ListHeaderComponent={templates.length > 0 ? <ParticipantsEditor state={people} /> : null}
        ListEmptyComponent={
          <EmptyBox icon="templates" title={t('templates.empty')}>
            <Button
              look="dark"
              label={t('templates.build')}
              onPress={() => navigation.navigate('Builder', { mode: 'station' })}
            />
          </EmptyBox>
        }
      />
    </TabScreen>
  );
}
