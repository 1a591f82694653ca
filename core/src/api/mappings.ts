import * as s from './shapes.ts';

const named = s.object({ id: s.string, name: s.string });
const remoteId = s.text(100);
const chosen = s.object({ id: remoteId, name: s.text(500) });

/**
 * Where an attribute's value comes from: the variant's option or the product's attribute called `source`, and where
 * that is missing or not among the platform's values, `fallback`.
 */
const attributeChoice = s.object({
  id: remoteId,
  source: s.nullable(s.text(100)),
  fallback: s.nullable(s.text(300)),
});

export const mappingRoutes = {
  'GET /admin/mappings': {
    summary: 'Count the products that are ready for each platform',
    access: 'staff',
    reply: s.page(
      s.object({
        platform: s.platform,
        needsCategory: s.boolean(),
        needsBrand: s.boolean(),
        /** A platform's lists are read with any member's working keys. */
        hasConnection: s.boolean(),
        ready: s.count,
        total: s.count,
      }),
    ),
  },
  'GET /admin/mappings/{platform}/categories': {
    summary: 'List our categories that hold products, with what each is mapped to',
    access: 'staff',
    reply: s.page(
      s.object({
        categoryId: s.id,
        path: s.string,
        products: s.count,
        ready: s.count,
        remote: s.nullable(named),
        attributes: s.list(attributeChoice),
      }),
    ),
  },
  'GET /admin/mappings/{platform}/remote-categories': {
    summary:
      "Search a platform's categories; without `q`, suggest matches for our `categoryId`. `name` is the whole path",
    access: 'staff',
    query: s.object({ q: s.search, categoryId: s.optional(s.id) }),
    reply: s.page(named),
  },
  'GET /admin/mappings/{platform}/remote-attributes': {
    summary: "List a platform category's attributes, each with a suggested source among our `categoryId`'s",
    access: 'staff',
    query: s.object({ remoteId, categoryId: s.id }),
    reply: s.pageWith(
      s.object({
        id: s.string,
        name: s.string,
        required: s.boolean(),
        allowsCustom: s.boolean(),
        values: s.list(s.string),
        suggestedSource: s.nullable(s.string),
      }),
      { sources: s.list(s.string) },
    ),
  },
  'PUT /admin/mappings/{platform}/categories/{categoryId}': {
    summary: 'Map a category and its attributes',
    access: 'staff',
    body: s.object({ remote: chosen, attributes: s.list(attributeChoice, { maxItems: 200 }) }),
    reply: s.nothing,
  },
  'GET /admin/mappings/{platform}/brands': {
    summary: 'List our brands, with what each is mapped to',
    access: 'staff',
    reply: s.page(s.object({ brand: s.string, products: s.count, remote: s.nullable(named) })),
  },
  'GET /admin/mappings/{platform}/remote-brands': {
    summary: "Search a platform's brands, best match first",
    access: 'staff',
    query: s.object({ q: s.text(100) }),
    reply: s.page(named),
  },
  'PUT /admin/mappings/{platform}/brands': {
    summary: 'Map a brand',
    access: 'staff',
    body: s.object({ brand: s.text(100), remote: chosen }),
    reply: s.nothing,
  },
} satisfies s.Routes;
