import type { Template } from '@tracker/core';
import { Button, EmptyBox } from '@tracker/ui';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { ParticipantsEditor, useParticipants } from '@/components/workout/Participants';
import { renderFormScroller, SCROLL_PROPS, TabScreen } from '@/components/layout/Screen';
import { useStartWorkout } from '@/hooks/useStartWorkout';
import { useAppNavigation } from '@/navigation/routes';
import { useTemplates } from '@/stores/templates';
import { TemplateItem } from './TemplateItem';

export function TemplatesScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const templates = useTemplates();
  const people = useParticipants();
  const startWorkout = useStartWorkout();

  function start({ id: templateId, routine }: Template) {
    const participants = people.read();
    if (participants)
      startWorkout({ templateId, routine, participants }, () => navigation.navigate('Live'));
  }

  return (
    <TabScreen title={t('common.templates')} caption={t('templates.caption')}>
      <FlatList
        renderScrollComponent={renderFormScroller}
        {...SCROLL_PROPS}
        data={templates}
        renderItem={({ item }) => (
          <TemplateItem
            template={item}
            participants={people.participants}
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
