import { type } from 'arktype';
import { XMLBuilder, XMLParser, XMLValidator } from 'fast-xml-parser';
import { read } from '../replies.ts';
import { failureOf, HOST, type N11Shop } from './client.ts';

const LIST_ELEMENTS = new Set(['claimReturn', 'shipmentTemplate']);

const builder = new XMLBuilder({ ignoreAttributes: false });
const parser = new XMLParser({
  removeNSPrefix: true,
  parseTagValue: false,
  isArray: (name) => LIST_ELEMENTS.has(name),
});

const envelope = type({ Envelope: { Body: 'Record<string, unknown>' } });
const outcome = type({ result: { status: 'string', 'errorMessage?': 'string' } });

/** Returns and shipment templates have no REST calls. `fields` go out in the order given, which n11 checks. */
export async function soap({ http, keys }: N11Shop, service: string, operation: string, fields: object) {
  const reply = await http.send({
    method: 'POST',
    url: `${HOST}/ws/${service}/`,
    headers: { accept: 'text/xml', 'content-type': 'text/xml; charset=utf-8', soapaction: '""' },
    body: builder.build({
      'soapenv:Envelope': {
        '@_xmlns:soapenv': 'http://schemas.xmlsoap.org/soap/envelope/',
        '@_xmlns:sch': 'http://www.n11.com/ws/schemas',
        'soapenv:Body': {
          [`sch:${operation}Request`]: { auth: { appKey: keys.appKey, appSecret: keys.appSecret }, ...fields },
        },
      },
    }),
    quotas: ['calls'],
    repeatable: operation.endsWith('List'),
  });
  if (!reply.ok) throw failureOf(reply, undefined);
  const document = XMLValidator.validate(reply.text) === true ? parser.parse(reply.text) : undefined;
  const answer = read(envelope, document).Envelope.Body[`${operation}Response`];
  const { result } = read(outcome, answer);
  if (result.status !== 'success') throw failureOf(reply, result.errorMessage);
  return answer;
}
