import type { RouteProp } from '@react-navigation/native';
import { withFirst } from '@tracker/core/collections';
import type { Template } from '@tracker/core/formats/schemas';
import { Button, EmptyBox, Note } from '@tracker/ui';
import { useEffect, useRef, useState } from 'react';
import { View, type FlatList } from 'react-native';
import { CARD_HEIGHT, ListBody } from '@/components/layout/ListBody';
import { renderFormScroller, TabScreen } from '@/components/layout/Screen';
import { LineUpEditor } from '@/components/people/LineUpEditor';
import { useLineUp } from '@/components/people/useLineUp';
import { useScreenful } from '@/hooks/useScreenful';
import { useStartWorkout } from '@/hooks/useStartWorkout';
import { useWords } from '@/i18n/words';
import { useAppNavigation, type TabRoutes } from '@/navigation/routes';
import { rememberRaceSetup } from '@/stores/preferences';
import { addTemplate, addTemplateCopy, useTemplates } from '@/stores/templates';
import { Starters } from './Starters';
import { TemplateItem } from './TemplateItem';

export function TemplatesScreen({
  route: { params },
}: {
  route: RouteProp<TabRoutes, 'Templates'>;
}) {
  const { t } = useWords();
  const navigation = useAppNavigation();
  // The one to be shown goes first, where it is in view however long the list is.
  const templates = withFirst(useTemplates(), ({ id }) => id === params?.shownId);
  const screenful = useScreenful(CARD_HEIGHT);
  const [hasReachedEnd, setHasReachedEnd] = useState(false);
  const list = useRef<FlatList<Template>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [params]);
  const show = ({ id }: Template) =>
    navigation.navigate('Tabs', { screen: 'Templates', params: { shownId: id } });
  const people = useLineUp({ offersOwnPace: true });
  const startWorkout = useStartWorkout();

  function start({ id: templateId, routine }: Template) {
    const who = people.read();
    if (!who) return;
    rememberRaceSetup(routine);
    startWorkout({ templateId, routine, ...who }, () => navigation.navigate('Live'));
  }

  return (
    <TabScreen title={t('common.templates')} caption={t('templates.caption')}>
      <ListBody
        ref={list}
        renderScrollComponent={renderFormScroller}
        of="cards"
        data={templates}
        renderItem={({ item }) => (
          <TemplateItem
            template={item}
            participants={people.participants}
            isNew={item.id === params?.shownId}
            onStart={() => start(item)}
            onEdit={() =>
              navigation.navigate('Builder', {
                mode: item.routine.mode,
                templateId: item.id,
                people: people.edited,
              })
            }
            onDuplicate={() => show(addTemplateCopy(item.routine))}
          />
        )}
        ListHeaderComponent={templates.length > 0 ? <LineUpEditor state={people} /> : null}
        ListEmptyComponent={
          <EmptyBox icon="templates" title={t('templates.empty')}>
            <Button
              look="dark"
              label={t('templates.build')}
              onPress={() => navigation.navigate('Builder', { mode: 'station' })}
            />
          </EmptyBox>
        }
        onEndReached={() => setHasReachedEnd(true)}
        ListFooterComponent={
          hasReachedEnd || templates.length < screenful ? (
            <View className="gap-1">
              {templates.length > 0 && (
                <Note icon="lock" className="px-1">
                  {t('templates.locking')}
                </Note>
              )}
              <Starters templates={templates} onChoose={routine => show(addTemplate(routine))} />
            </View>
          ) : null
        }
      />
    </TabScreen>
  );
}
