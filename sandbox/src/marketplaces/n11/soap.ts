import { type } from 'arktype';
import express, { Router } from 'express';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { Refusal } from '../common/http.ts';
import { istanbulTime } from '../common/istanbul-time.ts';
import { toLiraText } from '../common/money.ts';
import type { Claim } from '../common/packages.ts';
import { pageOf } from '../common/paging.ts';
import { readOr } from '../common/reading.ts';
import { AUTHENTICATION_FAILED, type Gate, restFailure } from './gate.ts';
import { deskOf, divideApproved } from './orders.ts';
import { type Context, type Seller, SHIPMENT_TEMPLATE } from './state.ts';

const NAMESPACE = 'http://www.n11.com/ws/schemas';
const PAGE_SIZE = 20;
const parser = new XMLParser({ removeNSPrefix: true, parseTagValue: false });

const envelope = type({ Envelope: { Body: 'Record<string, unknown>' } });
const signed = type({ auth: { appKey: 'string', appSecret: 'string' } });
const wholeNumber = type('string.integer.parse').to('number >= 0');
const day = type(/^(\d\d\/\d\d\/\d{4})?$/).pipe((text) => text.split('/').reverse().join('-'));
// An empty element reads as empty text.
const returnSearch = type({
  'searchData?': type({
    'status?': 'string',
    'searchInfoType?': 'string',
    'searchQuery?': 'string',
    'period?': type({ 'startDate?': day, 'endDate?': day }).or("''"),
  }).or("''"),
  'pagingData?': type({ currentPage: wholeNumber }).or("''"),
});
const returnApproval = type({ claimReturnId: wholeNumber });
const partialCancel = type({ orderItemId: wholeNumber, cancelQuantity: wholeNumber, cancelReasonTypeId: wholeNumber });
const failureBody = type({ errorCode: 'string', errorMessage: 'string' });

const invalid = (message: string) => restFailure('SELLER_API.invalidInput', message);
const dayOf = (at: number) => istanbulTime(at).slice(0, 10);
const statusOf = ({ acceptedAt }: Claim) => (acceptedAt ? 'APPROVED' : 'REQUESTED');

/** An object's fields as elements; an array repeats its element. */
const toXml = (fields: object): string =>
  Object.entries(fields)
    .flatMap(([name, values]) =>
      [values].flat().map((value) => {
        const content =
          typeof value === 'object'
            ? toXml(value)
            : String(value).replace(/[<&]/g, (sign) => `&#${sign.charCodeAt(0)};`);
        return `<${name}>${content}</${name}>`;
      }),
    )
    .join('');

const wrap = (body: string) =>
  `<SOAP-ENV:Envelope xmlns:SOAP-ENV="http://schemas.xmlsoap.org/soap/envelope/"><SOAP-ENV:Header/><SOAP-ENV:Body>${body}</SOAP-ENV:Body></SOAP-ENV:Envelope>`;

const soapFault = (faultstring: string) =>
  new Refusal(500, wrap(`<SOAP-ENV:Fault>${toXml({ faultcode: 'SOAP-ENV:Client', faultstring })}</SOAP-ENV:Fault>`));

/** n11 lists a return for each product. Its id is the claim's, followed by two digits for the line. */
const returnRows = (claim: Claim) =>
  claim.lines.map((line, index) => ({
    claimReturnId: claim.id * 100 + index,
    status: statusOf(claim),
    orderNumber: claim.parcel.orderNumber,
    productId: line.productId,
    quantity: line.qty,
    unitPrice: toLiraText(line.salePrice),
    finalPrice: toLiraText(line.salePrice * BigInt(line.qty)),
    requestDate: dayOf(claim.createdAt).split('-').reverse().join('/'),
    returnReasonType: 'Vazgeçtim',
  }));

function listReturns({ store }: Seller, request: unknown) {
  const { searchData, pagingData } = readOr(returnSearch, request, invalid);
  const { status, searchInfoType, searchQuery = '', period } = searchData || {};
  const { startDate, endDate } = period || {};
  const claims =
    searchInfoType === 'ORDERID' ? (store.orders.get(searchQuery)?.claims ?? []) : [...store.claims.values()];
  const rows = claims
    .filter((claim) => status === 'ALL' || statusOf(claim) === (status || 'REQUESTED'))
    .filter(({ createdAt }) => dayOf(createdAt) >= (startDate ?? '') && (!endDate || dayOf(createdAt) <= endDate))
    .flatMap(returnRows);
  const currentPage = pagingData ? pagingData.currentPage : 0;
  const { content, totalElements, totalPages } = pageOf(rows, currentPage, PAGE_SIZE);
  return {
    claimReturnList: { claimReturn: content },
    pagingData: { currentPage, pageSize: PAGE_SIZE, totalCount: totalElements, pageCount: totalPages },
  };
}

export function soapRoutes(context: Context, gate: Gate): Router {
  function approveReturn(seller: Seller, request: unknown) {
    const claim = seller.store.claims.get(Math.floor(readOr(returnApproval, request, invalid).claimReturnId / 100));
    if (!claim) throw restFailure('SELLER_API.claim.not.found', 'İade talebi bulunamadı.');
    claim.acceptedAt ??= context.clock.now();
    return {};
  }

  function cancelPart(seller: Seller, request: unknown) {
    const { orderItemId: lineId, cancelQuantity: qty } = readOr(partialCancel, request, invalid);
    const { parcel, rest } = divideApproved(seller, [[{ lineId, qty }]]);
    if (rest.length === 0) throw invalid('Siparişin tamamı kısmi iptal ile iptal edilemez.');
    deskOf(context, seller).replace(parcel, 'UnSupplied', [rest]);
    return {};
  }

  const templates = () => ({
    shipmentTemplates: { shipmentTemplate: { templateName: SHIPMENT_TEMPLATE, defaultTemplate: true } },
  });
  const operations = new Map<string, (seller: Seller, request: unknown) => object>([
    ['returnService ClaimReturnListRequest', listReturns],
    ['returnService ClaimReturnApproveRequest', approveReturn],
    ['claimCancelService ClaimCancelPartialRequest', cancelPart],
    ['shipmentService GetShipmentTemplateListRequest', templates],
  ]);

  /** Every refusal of a well-formed request travels inside an HTTP 200. */
  function outcomeOf(operation: (seller: Seller, request: unknown) => object, request: unknown): object {
    const seller = signed.allows(request) && gate.signIn(request.auth.appKey, request.auth.appSecret);
    if (!seller) return { result: { status: 'failure', ...AUTHENTICATION_FAILED } };
    try {
      return { result: { status: 'success' }, ...operation(seller, request) };
    } catch (error) {
      if (!(error instanceof Refusal && failureBody.allows(error.body))) throw error;
      return { result: { status: 'failure', errorCode: error.body.errorCode, errorMessage: error.body.errorMessage } };
    }
  }

  return Router().post('/:service', express.text({ type: 'text/xml' }), (req, res) => {
    res.type('text/xml');
    const xml = String(req.body);
    if (XMLValidator.validate(xml) !== true || !xml.includes(NAMESPACE))
      throw soapFault('Not a text/xml request to n11');
    const [name = '', request] = Object.entries(readOr(envelope, parser.parse(xml), soapFault).Envelope.Body)[0] ?? [];
    const operation = operations.get(`${req.params.service} ${name}`);
    if (!operation) throw soapFault('No such operation');
    const element = `ns3:${name.replace(/Request$/, 'Response')}`;
    res.send(wrap(`<${element} xmlns:ns3="${NAMESPACE}">${toXml(outcomeOf(operation, request))}</${element}>`));
  });
}
