import type { FormList, SpeciesTemplate } from './gameData';

/** A form that a player can own, and the templates of the looks that count as that form. */
export interface Form {
  key: string;
  template: SpeciesTemplate;
  looks: SpeciesTemplate[];
}

const PLAIN = 'NORMAL';

/** Forms that last only as long as a battle. */
const BATTLE_ONLY = /^(BUSTED|GULPING|GORGING|HANGRY|ETERNAMAX)$/;

/** Dated costumes that the data does not flag as such, special shadows, and Zygarde's internal doubles. */
const ONLY_A_LOOK = /\d{4}|(?<!UNOWN)_S$|_COMPLETE_/;

function sameBuild(one: SpeciesTemplate, other: SpeciesTemplate): boolean {
  return (
    JSON.stringify([one.type, one.type2, one.stats]) ===
    JSON.stringify([other.type, other.type2, other.stats])
  );
}

/** One creature's forms, the default first. None while the game has no stats for it. */
export function ownableForms(
  { pokemon, forms: listed = [] }: FormList,
  templates: SpeciesTemplate[],
): Form[] {
  const bare = templates.find(({ form }) => !form);
  if (!bare) return [];

  const forms: Form[] = [];
  const looks: SpeciesTemplate[] = [];
  for (const { form, isCostume } of listed) {
    const template = templates.find((candidate) => candidate.form === form);
    if (!form || !template) continue;
    const key = form.endsWith(`_${PLAIN}`) ? PLAIN : form.replace(`${pokemon}_`, '');
    // Flagged as a costume, but it has stats and moves of its own.
    if (form === 'MEWTWO_A') forms.push({ key: 'ARMORED', template, looks: [] });
    else if (isCostume || ONLY_A_LOOK.test(form)) looks.push(template);
    else if (!BATTLE_ONLY.test(key)) forms.push({ key, template, looks: key === PLAIN ? [bare] : [] });
  }

  // The data lists Unown's F before the rest of its alphabet.
  if (pokemon === 'UNOWN')
    forms.sort(
      (one, other) =>
        Number(one.key.length > 1) - Number(other.key.length > 1) || one.key.localeCompare(other.key),
    );

  // Scanners cannot see forms that differ only in looks, such as Vivillon's. A plain one saves guessing.
  if (
    forms.length > 1 &&
    forms.every(
      ({ key, template }) => key !== PLAIN && forms.every((other) => sameBuild(template, other.template)),
    )
  ) {
    forms.unshift({
      key: PLAIN,
      template: forms[0]?.template ?? bare,
      looks: forms.map(({ template }) => template),
    });
  }

  const usual = forms.find(({ key }) => key === PLAIN) ??
    forms.find(({ template }) => sameBuild(template, bare)) ??
    forms[0] ?? { key: PLAIN, template: bare, looks: [] };
  const ordered = [usual, ...forms.filter((form) => form !== usual)];
  for (const look of looks)
    (ordered.find(({ template }) => sameBuild(template, look)) ?? usual).looks.push(look);
  return ordered;
}
