import { type Compound, listCompoundNames, searchCompounds } from '@drawline/reference';
import { type ReactElement, useState } from 'react';
import { Keyboard, Pressable, View } from 'react-native';
import { TextField } from '../../ui/fields/TextField';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { findCompoundByName } from './compound-name';

const MAX_SUGGESTION_COUNT = 4;

interface CompoundFieldProps {
  name: string;
  error?: string;
  onChange: (name: string) => void;
}

function describeMatch(name: string, compound: Compound | null): string | undefined {
  if (compound) return 'From the reference.';
  return name.trim() === '' ? undefined : 'Kept as you typed it.';
}

/** A free-text field that suggests compounds of the reference while the user types. */
export function CompoundField({ name, error, onChange }: CompoundFieldProps): ReactElement {
  const [isSearching, setIsSearching] = useState(false);
  const compound = findCompoundByName(name);
  const matches = isSearching && name.trim() !== '' ? searchCompounds(name) : [];
  const hasSuggestions = matches.some((match) => match !== compound);

  function selectCompound(selected: Compound): void {
    Keyboard.dismiss();
    setIsSearching(false);
    onChange(selected.name);
  }

  return (
    <View className="gap-2">
      <TextField
        label="Compound"
        placeholder="Search, or type any name"
        value={name}
        error={error}
        hint={hasSuggestions ? undefined : describeMatch(name, compound)}
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="done"
        onChangeText={(text) => {
          setIsSearching(true);
          onChange(text);
        }}
        onSubmitEditing={() => setIsSearching(false)}
      />
      {hasSuggestions && (
        <View role="group" aria-label="Compounds in the reference" className="gap-1">
          {matches.slice(0, MAX_SUGGESTION_COUNT).map((match) => (
            <Suggestion key={match.id} compound={match} onPress={() => selectCompound(match)} />
          ))}
        </View>
      )}
      {compound?.dosedInIU && (
        <Notice
          tone="caution"
          title="IU is never converted"
          message={`${compound.name} is often labelled in IU, which is not mg, mcg or syringe units. Go on only if your vial and your dose are both stated in mg or mcg.`}
        />
      )}
    </View>
  );
}

interface SuggestionProps {
  compound: Compound;
  onPress: () => void;
}

function Suggestion({ compound, onPress }: SuggestionProps): ReactElement {
  const otherNames = listCompoundNames(compound).slice(1);
  return (
    <Pressable
      role="button"
      aria-label={compound.name}
      onPress={onPress}
      className="min-h-12 justify-center rounded-lg bg-brandSoft px-3 py-1.5 active:opacity-60"
    >
      <Text variant="bodyStrong" color="brand">
        {compound.name}
      </Text>
      {otherNames.length > 0 && (
        <Text variant="caption" color="muted" numberOfLines={1}>
          {otherNames.join(', ')}
        </Text>
      )}
    </Pressable>
  );
}
