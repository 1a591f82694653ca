import { buildSchema } from 'graphql';

const PAGING = 'first: Int, after: String';

const connection = (name: string) => `
  type ${name}Edge { cursor: String!, node: ${name}! }
  type ${name}Connection { edges: [${name}Edge!]!, nodes: [${name}!]!, pageInfo: PageInfo! }`;

const CONNECTIONS = `App Channel FulfillmentOrder FulfillmentOrderLineItem FulfillmentLineItem LineItem Location Media
  Order Product ProductVariant Publication Return ReturnLineItemType`.split(/\s+/);

const SHOP = `
  type Shop {
    name: String!, myshopifyDomain: String!, currencyCode: CurrencyCode!, taxesIncluded: Boolean!, plan: ShopPlan!
  }
  type ShopPlan { publicDisplayName: String! }
  type AppInstallation { accessScopes: [AccessScope!]! }
  type AccessScope { handle: String! }
  type Location { id: ID!, name: String!, isActive: Boolean!, fulfillsOnlineOrders: Boolean! }
  type Publication { id: ID!, catalog: Catalog, channels(${PAGING}): ChannelConnection }
  type Channel { handle: String! }
  interface Catalog { title: String! }
  type AppCatalog implements Catalog { title: String!, apps(${PAGING}): AppConnection! }
  type App { handle: String }
  enum CatalogType { APP COMPANY_LOCATION MARKET NONE }`;

const PRODUCTS = `
  interface Publishable { publishedOnPublication(publicationId: ID!): Boolean! }
  type Product implements Node & Publishable {
    id: ID!, handle: String!, title: String!, descriptionHtml: HTML!, vendor: String!, productType: String!
    tags: [String!]!, status: ProductStatus!, onlineStoreUrl: URL, publishedOnPublication(publicationId: ID!): Boolean!
    variants(${PAGING}): ProductVariantConnection!, media(${PAGING}): MediaConnection!
  }
  type ProductVariant implements Node {
    id: ID!, title: String!, sku: String, barcode: String, price: Money!, compareAtPrice: Money, inventoryQuantity: Int
    inventoryPolicy: ProductVariantInventoryPolicy!, selectedOptions: [SelectedOption!]!
    inventoryItem: InventoryItem!, product: Product!
  }
  type SelectedOption { name: String!, value: String! }
  type InventoryItem implements Node {
    id: ID!, sku: String, tracked: Boolean!, inventoryLevel(locationId: ID!): InventoryLevel
  }
  type InventoryLevel { quantities(names: [String!]!): [InventoryQuantity!]! }
  type InventoryQuantity { name: String!, quantity: Int! }
  interface Media { id: ID!, status: MediaStatus!, mediaErrors: [MediaError!]! }
  type MediaImage implements Media { id: ID!, status: MediaStatus!, mediaErrors: [MediaError!]! }
  type MediaError { code: MediaErrorCode!, message: String! }
  enum MediaStatus { UPLOADED PROCESSING READY FAILED }
  enum MediaErrorCode { IMAGE_DOWNLOAD_FAILURE UNSUPPORTED_IMAGE_FILE_TYPE }
  enum ProductStatus { ACTIVE DRAFT ARCHIVED UNLISTED }
  enum ProductVariantInventoryPolicy { DENY CONTINUE }
  enum FileContentType { IMAGE FILE VIDEO }
  enum WeightUnit { GRAMS KILOGRAMS OUNCES POUNDS }

  input ProductIdentifierInput { id: ID, handle: String }
  input ProductSetIdentifiers { id: ID, handle: String }
  input ProductSetInput {
    handle: String, title: String, descriptionHtml: String, vendor: String, productType: String, status: ProductStatus
    tags: [String!], productOptions: [OptionSetInput!], files: [FileSetInput!], variants: [ProductVariantSetInput!]
  }
  input OptionSetInput { name: String, position: Int, values: [OptionValueSetInput!] }
  input OptionValueSetInput { name: String }
  input FileSetInput { originalSource: String, contentType: FileContentType, alt: String, filename: String }
  input ProductVariantSetInput {
    id: ID, optionValues: [VariantOptionValueInput!]!, sku: String, barcode: String, price: Money, compareAtPrice: Money
    inventoryPolicy: ProductVariantInventoryPolicy, inventoryItem: InventoryItemInput, taxable: Boolean, position: Int
    inventoryQuantities: [ProductSetInventoryInput!], file: FileSetInput
  }
  input VariantOptionValueInput { optionName: String, name: String }
  input InventoryItemInput {
    sku: String, tracked: Boolean, requiresShipping: Boolean, measurement: InventoryItemMeasurementInput
  }
  input InventoryItemMeasurementInput { weight: WeightInput }
  input WeightInput { unit: WeightUnit!, value: Float! }
  input ProductSetInventoryInput { locationId: ID!, name: String!, quantity: Int! }
  type ProductSetPayload { product: Product, userErrors: [ProductSetUserError!]! }
  type ProductSetUserError { field: [String!], message: String!, code: ProductSetUserErrorCode }
  enum ProductSetUserErrorCode {
    GENERIC_ERROR HANDLE_NOT_UNIQUE INPUT_MISMATCH INVALID_INPUT INVALID_PRODUCT INVALID_VARIANT MISSING_FIELD_REQUIRED
    DUPLICATED_OPTION_VALUE OPTIONS_OVER_LIMIT OPTION_VALUE_DOES_NOT_EXIST PRODUCT_DOES_NOT_EXIST PRODUCT_SUSPENDED
    PRODUCT_OPTIONS_INPUT_MISSING VARIANTS_INPUT_MISSING
  }

  input PublicationInput { publicationId: ID }
  type PublishablePublishPayload { publishable: Publishable, userErrors: [UserError!]! }

  input ProductVariantsBulkInput {
    id: ID, price: Money, compareAtPrice: Money, barcode: String, inventoryPolicy: ProductVariantInventoryPolicy
    inventoryItem: InventoryItemInput, inventoryQuantities: [InventoryLevelInput!]
    optionValues: [VariantOptionValueInput!]
  }
  enum ProductVariantsBulkCreateStrategy { PRESERVE_STANDALONE_VARIANT }
  type ProductVariantsBulkCreatePayload {
    productVariants: [ProductVariant!], userErrors: [ProductVariantsBulkCreateUserError!]!
  }
  type ProductVariantsBulkCreateUserError { field: [String!], message: String! }
  input InventoryLevelInput { availableQuantity: Int!, locationId: ID! }
  type ProductVariantsBulkUpdatePayload {
    product: Product, productVariants: [ProductVariant!], userErrors: [ProductVariantsBulkUpdateUserError!]!
  }
  type ProductVariantsBulkUpdateUserError {
    field: [String!], message: String!, code: ProductVariantsBulkUpdateUserErrorCode
  }
  enum ProductVariantsBulkUpdateUserErrorCode {
    NEGATIVE_PRICE_VALUE NO_INVENTORY_QUANTITIES_ON_VARIANTS_UPDATE PRODUCT_DOES_NOT_EXIST PRODUCT_VARIANT_DOES_NOT_EXIST
  }

  input InventorySetQuantitiesInput {
    name: String!, reason: String!, referenceDocumentUri: String, quantities: [InventoryQuantityInput!]!
  }
  input InventoryQuantityInput { inventoryItemId: ID!, locationId: ID!, quantity: Int!, changeFromQuantity: Int }
  type InventorySetQuantitiesPayload {
    inventoryAdjustmentGroup: InventoryAdjustmentGroup, userErrors: [InventorySetQuantitiesUserError!]!
  }
  type InventoryAdjustmentGroup { id: ID!, changes: [InventoryChange!]! }
  type InventoryChange { name: String!, delta: Int!, item: InventoryItem }
  type InventorySetQuantitiesUserError { field: [String!], message: String!, code: InventorySetQuantitiesUserErrorCode }
  enum InventorySetQuantitiesUserErrorCode {
    CHANGE_FROM_QUANTITY_STALE IDEMPOTENCY_KEY_PARAMETER_MISMATCH INVALID_INVENTORY_ITEM INVALID_LOCATION INVALID_NAME
    INVALID_QUANTITY_NEGATIVE INVALID_REASON NO_DUPLICATE_INVENTORY_ITEM_ID_GROUP_ID_PAIR
  }`;

const RETURN_LINE = 'id: ID!, quantity: Int!, returnReasonNote: String!, customerNote: String';

const ORDERS = `
  type Order implements Node {
    id: ID!, name: String!, createdAt: DateTime!, updatedAt: DateTime!, cancelledAt: DateTime, test: Boolean!
    taxesIncluded: Boolean!, currencyCode: CurrencyCode!, paymentGatewayNames: [String!]!, email: String, phone: String
    displayFinancialStatus: OrderDisplayFinancialStatus, displayFulfillmentStatus: OrderDisplayFulfillmentStatus!
    returnStatus: OrderReturnStatus!, shippingAddress: MailingAddress, lineItems(${PAGING}): LineItemConnection!
    fulfillments(first: Int): [Fulfillment!]!, fulfillmentOrders(${PAGING}): FulfillmentOrderConnection!
    returns(${PAGING}): ReturnConnection!
  }
  type MailingAddress {
    name: String, firstName: String, lastName: String, phone: String, address1: String, address2: String, city: String
    province: String, zip: String, countryCodeV2: CountryCode
  }
  type LineItem {
    id: ID!, sku: String, title: String!, quantity: Int!, currentQuantity: Int!, unfulfilledQuantity: Int!
    variant: ProductVariant, originalUnitPriceSet: MoneyBag!, discountedUnitPriceAfterAllDiscountsSet: MoneyBag!
  }
  type MoneyBag { shopMoney: MoneyV2! }
  type MoneyV2 { amount: Decimal!, currencyCode: CurrencyCode! }
  enum OrderSortKeys { CREATED_AT ID PROCESSED_AT UPDATED_AT }
  enum OrderDisplayFinancialStatus { AUTHORIZED EXPIRED PAID PARTIALLY_PAID PARTIALLY_REFUNDED PENDING REFUNDED VOIDED }
  enum OrderDisplayFulfillmentStatus { FULFILLED ON_HOLD PARTIALLY_FULFILLED SCHEDULED UNFULFILLED }
  enum OrderReturnStatus { INSPECTION_COMPLETE IN_PROGRESS NO_RETURN RETURNED RETURN_FAILED RETURN_REQUESTED }

  type Return {
    id: ID!, name: String!, status: ReturnStatus!, createdAt: DateTime!
    returnLineItems(${PAGING}): ReturnLineItemTypeConnection!
  }
  interface ReturnLineItemType { ${RETURN_LINE} }
  type ReturnLineItem implements ReturnLineItemType { ${RETURN_LINE}, fulfillmentLineItem: FulfillmentLineItem! }
  enum ReturnStatus { CANCELED CLOSED DECLINED OPEN REQUESTED }

  type Fulfillment {
    id: ID!, status: FulfillmentStatus!, displayStatus: FulfillmentDisplayStatus, deliveredAt: DateTime
    trackingInfo(first: Int): [FulfillmentTrackingInfo!]!
    fulfillmentLineItems(${PAGING}): FulfillmentLineItemConnection!
  }
  type FulfillmentLineItem { id: ID!, quantity: Int, lineItem: LineItem! }
  type FulfillmentTrackingInfo { company: String, number: String, url: URL }
  type FulfillmentOrder {
    id: ID!, status: FulfillmentOrderStatus!, supportedActions: [FulfillmentOrderSupportedAction!]!
    assignedLocation: FulfillmentOrderAssignedLocation!, lineItems(${PAGING}): FulfillmentOrderLineItemConnection!
  }
  type FulfillmentOrderSupportedAction { action: FulfillmentOrderAction! }
  type FulfillmentOrderAssignedLocation { location: Location }
  type FulfillmentOrderLineItem { id: ID!, remainingQuantity: Int!, lineItem: LineItem! }
  enum FulfillmentStatus { CANCELLED ERROR FAILURE SUCCESS }
  enum FulfillmentDisplayStatus { DELIVERED FULFILLED }
  enum FulfillmentOrderStatus { CANCELLED CLOSED INCOMPLETE IN_PROGRESS ON_HOLD OPEN SCHEDULED }
  enum FulfillmentOrderAction { CREATE_FULFILLMENT HOLD }
  enum FulfillmentEventStatus { CONFIRMED DELIVERED FAILURE IN_TRANSIT OUT_FOR_DELIVERY }

  input FulfillmentInput {
    lineItemsByFulfillmentOrder: [FulfillmentOrderLineItemsInput!]!, notifyCustomer: Boolean
    trackingInfo: FulfillmentTrackingInput
  }
  input FulfillmentOrderLineItemsInput {
    fulfillmentOrderId: ID!, fulfillmentOrderLineItems: [FulfillmentOrderLineItemInput!]
  }
  input FulfillmentOrderLineItemInput { id: ID!, quantity: Int! }
  input FulfillmentTrackingInput { company: String, number: String, url: URL }
  input FulfillmentEventInput { fulfillmentId: ID!, status: FulfillmentEventStatus! }
  type FulfillmentEvent { id: ID!, status: FulfillmentEventStatus! }
  type FulfillmentCreatePayload { fulfillment: Fulfillment, userErrors: [UserError!]! }
  type FulfillmentTrackingInfoUpdatePayload { fulfillment: Fulfillment, userErrors: [UserError!]! }
  type FulfillmentEventCreatePayload { fulfillmentEvent: FulfillmentEvent, userErrors: [UserError!]! }

  input OrderCancelRefundMethodInput { originalPaymentMethodsRefund: Boolean }
  type OrderCancelPayload { job: Job, jobResult: OrderCancelJobResult, orderCancelUserErrors: [OrderCancelUserError!]! }
  type Job { id: ID!, done: Boolean! }
  type OrderCancelJobResult { id: ID!, done: Boolean!, status: OrderCancelStatus!, errors: [OrderCancelUserError!]! }
  type OrderCancelUserError { field: [String!], message: String!, code: OrderCancelUserErrorCode }
  enum OrderCancelUserErrorCode { INVALID NOT_FOUND }
  enum OrderCancelStatus { FAILED STARTED SUCCEEDED }
  enum OrderCancelReason { CUSTOMER DECLINED FRAUD INVENTORY OTHER STAFF }`;

const BULK = `
  input StagedUploadInput {
    resource: StagedUploadTargetGenerateUploadResource!, filename: String!, mimeType: String!
    httpMethod: StagedUploadHttpMethodType
  }
  enum StagedUploadTargetGenerateUploadResource { BULK_MUTATION_VARIABLES }
  enum StagedUploadHttpMethodType { POST }
  type StagedUploadsCreatePayload { stagedTargets: [StagedMediaUploadTarget!], userErrors: [UserError!]! }
  type StagedMediaUploadTarget { url: URL, parameters: [StagedUploadParameter!]! }
  type StagedUploadParameter { name: String!, value: String! }
  type BulkOperationRunMutationPayload { bulkOperation: BulkOperation, userErrors: [BulkMutationUserError!]! }
  type BulkMutationUserError { field: [String!], message: String!, code: BulkMutationErrorCode }
  type BulkOperation {
    id: ID!, status: BulkOperationStatus!, errorCode: BulkOperationErrorCode, objectCount: UnsignedInt64!, url: URL
    partialDataUrl: URL
  }
  enum BulkMutationErrorCode { LIMIT_REACHED NO_SUCH_FILE }
  enum BulkOperationErrorCode { INTERNAL_SERVER_ERROR }
  enum BulkOperationStatus { CANCELED CANCELING COMPLETED CREATED EXPIRED FAILED RUNNING }`;

/** The part of the Admin API that a stock and order integration needs, under Shopify's own names and types. */
export const schema = buildSchema(`
  schema { query: QueryRoot, mutation: Mutation }
  directive @idempotent(key: String!) on FIELD
  scalar DateTime scalar Decimal scalar HTML scalar Money scalar UnsignedInt64 scalar URL
  enum CurrencyCode { EUR GBP TRY USD }
  enum CountryCode { TR }
  interface Node { id: ID! }
  type PageInfo { hasNextPage: Boolean!, endCursor: String }
  type UserError { field: [String!], message: String! }

  type QueryRoot {
    shop: Shop!
    currentAppInstallation: AppInstallation!
    locations(${PAGING}, includeInactive: Boolean): LocationConnection!
    publications(${PAGING}, catalogType: CatalogType): PublicationConnection!
    node(id: ID!): Node
    nodes(ids: [ID!]!): [Node]!
    product(id: ID!): Product
    productByIdentifier(identifier: ProductIdentifierInput!): Product
    products(${PAGING}): ProductConnection!
    productVariants(${PAGING}, query: String): ProductVariantConnection!
    order(id: ID!): Order
    orders(${PAGING}, query: String, sortKey: OrderSortKeys, reverse: Boolean): OrderConnection!
    job(id: ID!): Job
    bulkOperation(id: ID!): BulkOperation
  }
  type Mutation {
    productSet(identifier: ProductSetIdentifiers, input: ProductSetInput!, synchronous: Boolean): ProductSetPayload
    publishablePublish(id: ID!, input: [PublicationInput!]!): PublishablePublishPayload
    productVariantsBulkCreate(
      productId: ID!, variants: [ProductVariantsBulkInput!]!, strategy: ProductVariantsBulkCreateStrategy
    ): ProductVariantsBulkCreatePayload
    productVariantsBulkUpdate(
      productId: ID!, variants: [ProductVariantsBulkInput!]!, allowPartialUpdates: Boolean
    ): ProductVariantsBulkUpdatePayload
    inventorySetQuantities(input: InventorySetQuantitiesInput!): InventorySetQuantitiesPayload
    fulfillmentCreate(fulfillment: FulfillmentInput!, message: String): FulfillmentCreatePayload
    fulfillmentTrackingInfoUpdate(
      fulfillmentId: ID!, trackingInfoInput: FulfillmentTrackingInput!, notifyCustomer: Boolean
    ): FulfillmentTrackingInfoUpdatePayload
    fulfillmentEventCreate(fulfillmentEvent: FulfillmentEventInput!): FulfillmentEventCreatePayload
    orderCancel(
      orderId: ID!, reason: OrderCancelReason!, restock: Boolean!, notifyCustomer: Boolean, staffNote: String
      refundMethod: OrderCancelRefundMethodInput
    ): OrderCancelPayload
    stagedUploadsCreate(input: [StagedUploadInput!]!): StagedUploadsCreatePayload
    bulkOperationRunMutation(mutation: String!, stagedUploadPath: String!): BulkOperationRunMutationPayload
  }
  ${SHOP} ${PRODUCTS} ${ORDERS} ${BULK} ${CONNECTIONS.map(connection).join('')}
`);
