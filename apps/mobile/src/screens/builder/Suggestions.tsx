import { catalogueOf, completionsOf, withOwnNames } from '@tracker/core/draft/catalogue';
import type { Item } from '@tracker/core/formats/schemas';
import { Button } from '@tracker/ui';
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { PAGE_CLASS } from '@/components/layout/Screen';
import { KeyboardBar } from '@/device/keyboard';
import { useWords } from '@/i18n/words';
import { usePreferences } from '@/stores/preferences';
import type { DraftStore } from './draftStore';

const MOST_SHOWN = 16;

type SuggestionsProps = {
  store: DraftStore;
  onPick: (exercise: Item, completesTyping: boolean) => void;
};

type SuggestionProps = Omit<SuggestionsProps, 'store'> & { exercise: Item; completes: boolean };

function Suggestion({ exercise, completes, onPick }: SuggestionProps) {
  return (
    <Button
      size="small"
      look="light"
      icon={completes ? 'check' : 'add'}
      label={exercise.name}
      testID="suggestion"
      onPress={() => onPick(exercise, completes)}
    />
  );
}

function useCatalogue() {
  const { t } = useWords();
  const used = usePreferences(preferences => preferences.usedExercises);
  return catalogueOf(used, id => t(`exercises.${id}`));
}

/** Earlier exercises, then common ones and this draft's; narrowed to those that would complete the name being typed. */
export function Suggestions({ store, onPick }: SuggestionsProps) {
  const ownNames = useStore(
    store,
    useShallow(({ draft, typingId }) =>
      draft.rows.flatMap(row => (row.id === typingId ? [] : row.name)),
    ),
  );
  const known = withOwnNames(useCatalogue(), ownNames);
  const matches = useStore(
    store,
    useShallow(({ draft, typingId }) =>
      completionsOf(draft.rows.find(row => row.id === typingId)?.name ?? '', known),
    ),
  );
  const isCompleting = matches.length > 0;
  return (
    <KeyboardBar className={`${PAGE_CLASS} bg-ground`}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-5 py-2"
      >
        {(isCompleting ? matches : known).slice(0, MOST_SHOWN).map(exercise => (
          <Suggestion
            key={exercise.name}
            exercise={exercise}
            completes={isCompleting}
            onPick={onPick}
          />
        ))}
      </ScrollView>
    </KeyboardBar>
  );
}
