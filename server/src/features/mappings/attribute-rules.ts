import { fold, invalidField } from '@reseller/core';
import type { BodyOf } from '@reseller/core/api';
import type { ListingDraft, Named, RemoteAttribute } from '../../platforms/connector.ts';

export type AttributeChoice = BodyOf<'PUT /admin/mappings/{platform}/categories/{categoryId}'>['attributes'][number];

/** A platform's attribute with the operator's choice for it. */
export type AttributeRule = RemoteAttribute & AttributeChoice;

export type Answer = ListingDraft['attributes'][number];

/** A variant's options and its product's attributes, by `keyOf` their name. */
export type Facts = Map<string, string>;

/** The source that answers with the product's brand, for platforms that ask for it as an attribute. */
export const BRAND_SOURCE = 'Marka';

/** Names and values match whatever their case, accents and spacing. */
export const keyOf = (text: string): string => fold(text).trim().replace(/\s+/g, ' ');

/** The later of two with the same name counts. */
export const factsOf = (...sources: Record<string, string>[]): Facts =>
  new Map(sources.flatMap(Object.entries).map(([name, value]) => [keyOf(name), value]));

export const variantFacts = (
  brand: string,
  attributes: Record<string, string>,
  options: Record<string, string>,
): Facts => factsOf({ [BRAND_SOURCE]: brand }, attributes, options);

/** Undefined for a text that the attribute does not take. */
function answerer({ id, name, values, allowsCustom }: RemoteAttribute) {
  const byName = new Map(values.map((value) => [value.name, value]));
  const byKey = new Map<string, Named>(values.toReversed().map((value) => [keyOf(value.name), value]));
  return (text: string | null | undefined): Answer | undefined => {
    if (!text) return undefined;
    const listed = byName.get(text) ?? byKey.get(keyOf(text));
    if (!listed && !allowsCustom) return undefined;
    return { id, name, valueId: listed?.id ?? null, value: listed?.name ?? text };
  };
}

export function compileRule(rule: AttributeRule) {
  const answerTo = answerer(rule);
  const [source, fallback] = [keyOf(rule.source ?? ''), answerTo(rule.fallback)];
  return {
    name: rule.name,
    required: rule.required,
    answer: (facts: Facts) => (source && answerTo(facts.get(source))) || fallback,
  };
}

export type CompiledRule = ReturnType<typeof compileRule>;

/** Checks the operator's choices. A required attribute without one is kept too, so that it shows as missing. */
export function rulesOf(attributes: RemoteAttribute[], choices: AttributeChoice[]): AttributeRule[] {
  for (const [index, { id, fallback }] of choices.entries()) {
    const attribute = attributes.find((known) => known.id === id);
    if (!attribute) throw invalidField(`attributes.${index}.id`, 'not_found', 'is not an attribute of this category');
    if (fallback && !answerer(attribute)(fallback))
      throw invalidField(`attributes.${index}.fallback`, 'invalid', `is not a value of "${attribute.name}"`);
  }
  return attributes.flatMap((attribute) => {
    const { source = null, fallback = null } = choices.findLast(({ id }) => id === attribute.id) ?? {};
    if (!source && !fallback && !attribute.required) return [];
    // Some lists run to thousands of values, and without a source only the fallback's is ever needed.
    const values = source
      ? attribute.values
      : attribute.values.filter(({ name }) => keyOf(name) === keyOf(fallback ?? ''));
    return [{ ...attribute, values, source, fallback }];
  });
}
