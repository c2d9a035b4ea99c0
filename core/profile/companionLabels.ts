import type { Companion } from '../model/profile';

/** A name for each id that tells it from the others: with the relation if need be, or a number. */
export function companionLabels(companions: readonly Companion[]): Map<string, string> {
  const sameText = (a: string, b: string) => a.toLowerCase() === b.toLowerCase();
  const labelOf = ({ id, name, relation }: Companion) => {
    const namesakes = companions.filter(
      (other) => other.id === id || (!other.removed && sameText(other.name, name)),
    );
    if (namesakes.length === 1) return name;
    // By id, so that every phone gives the same numbers.
    const twins = namesakes
      .filter((other) => sameText(other.relation, relation))
      .map((twin) => twin.id)
      .sort();
    const details = [relation, twins.length > 1 && twins.indexOf(id) + 1].filter(Boolean);
    return details.length > 0 ? `${name} (${details.join(' ')})` : name;
  };
  return new Map(companions.map((companion) => [companion.id, labelOf(companion)]));
}
