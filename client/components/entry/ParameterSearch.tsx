import { type Match, searchParameters } from '@reef/core/parameters/search';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { useCatalogue } from '@/hooks/parameters';
import { Chip } from '../Choices';
import { Input } from '../form/Input';
import { Section } from '../Section';
import { CustomParameterSheet } from '../targets/CustomParameterSheet';

const MOST_MATCHES = 10;

interface ParameterSearchProps {
  title: string;
  /** Those that the form has already: found by a search, but not suggested. */
  shownKeys: string[];
  onPick: (match: Match) => void;
}

export function ParameterSearch({
  title,
  shownKeys,
  onPick,
}: ParameterSearchProps) {
  const { all } = useCatalogue();
  const [query, setQuery] = useState('');
  const [creating, setCreating] = useState(false);
  const wanted = query.trim();
  const matches: Match[] = wanted
    ? searchParameters(all, wanted)
    : all
        .filter(({ key }) => !shownKeys.includes(key))
        .map((parameter) => ({ parameter }));

  const pick = (match: Match) => {
    setQuery('');
    onPick(match);
  };

  return (
    <Section title={title}>
      {/* Above the box, where the keyboard can't cover them. */}
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        className="-mx-4 wide:mx-0"
        contentContainerClassName="gap-2 px-4 wide:flex-1 wide:flex-wrap wide:px-0"
      >
        {matches.slice(0, MOST_MATCHES).map((match) => (
          <Chip
            key={`${match.parameter.key} ${match.measure?.label}`}
            label={`+ ${(match.measure ?? match.parameter).label}`}
            onPress={() => pick(match)}
          />
        ))}
        <Chip label="New custom parameter" onPress={() => setCreating(true)} />
      </ScrollView>
      <Input
        aria-label="Search parameters"
        placeholder="Search by name or symbol"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        blurOnSubmit={false}
        maxLength={40}
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={() => {
          if (!wanted) return;
          if (matches[0]) pick(matches[0]);
          else setCreating(true);
        }}
      />
      {creating && (
        <CustomParameterSheet
          label={wanted}
          onSaved={(parameter) => pick({ parameter })}
          onClose={() => setCreating(false)}
        />
      )}
    </Section>
  );
}
