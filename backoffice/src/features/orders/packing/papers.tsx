import type { ItemOf } from '@reseller/core/api';
import JsBarcode from 'jsbarcode';
import { common, formatMoment, formatOptions, locale } from '../../../i18n/index.ts';
import { sourceOf } from '../columns.tsx';
import { t } from '../words.ts';
import classes from './papers.module.css';

export type Parcel = ItemOf<'POST /admin/orders/slips'>;
type Line = Parcel['lines'][number];

const LINES_ON_A_LABEL = 3;

function Barcode({ value }: { value: string }) {
  // A code that CODE128 cannot carry draws no bars, and is still there to be read.
  const draw = (svg: SVGSVGElement | null) =>
    void (
      svg &&
      JsBarcode(svg, value, {
        format: 'CODE128',
        displayValue: false,
        margin: 0,
        marginLeft: 20,
        marginRight: 20,
        valid: () => undefined,
      })
    );
  return (
    <figure className={classes.barcode}>
      <svg ref={draw} preserveAspectRatio="none" role="img" aria-label={`${common('barcode')} ${value}`} />
      <figcaption>{value}</figcaption>
    </figure>
  );
}

function Lines({ lines }: { lines: Line[] }) {
  return (
    <table className={classes.lines}>
      <thead>
        <tr>
          <th>{common('sku')}</th>
          <th>{common('product')}</th>
          <th>{common('barcode')}</th>
          <th>{t('qty')}</th>
        </tr>
      </thead>
      <tbody>
        {lines.map((line) => (
          <tr key={line.sku}>
            <td>{line.sku}</td>
            <td>
              {line.name} <b>{formatOptions(line.options)}</b>
            </td>
            <td>{line.barcode}</td>
            <td>{line.qty}</td>
          </tr>
        ))}
      </tbody>
    </table>
  );
}

function Recipient({ recipient }: Parcel) {
  return (
    <div className={classes.recipient}>
      <small>{t('recipient')}</small>
      <strong>{recipient.name}</strong>
      <div>{recipient.address}</div>
      <strong>
        {recipient.district} / {recipient.city}
      </strong>
      <div>{recipient.phone}</div>
    </div>
  );
}

function summedBySku(lines: Line[]): Line[] {
  const sums = new Map<string, Line>();
  for (const line of lines) sums.set(line.sku, { ...line, qty: line.qty + (sums.get(line.sku)?.qty ?? 0) });
  return [...sums.values()].sort((a, b) => a.sku.localeCompare(b.sku, locale, { numeric: true }));
}

export function PickList({ parcels }: { parcels: Parcel[] }) {
  const lines = summedBySku(parcels.flatMap((parcel) => parcel.lines));
  const units = lines.reduce((sum, { qty }) => sum + qty, 0);
  return (
    <article className={classes.a4}>
      <h2>{t('pick-list')}</h2>
      <div>
        {formatMoment(new Date().toISOString())} · {t('pickSummary', { orders: parcels.length, units })}
      </div>
      <Lines lines={lines} />
    </article>
  );
}

export function Slip(parcel: Parcel) {
  return (
    <article className={classes.a4}>
      <div className={classes.ends}>
        <div>
          <small>{t('sender')}</small>
          <h2>{parcel.sender}</h2>
          {parcel.platform && sourceOf(parcel)}
        </div>
        <Barcode value={parcel.number} />
      </div>
      <div className={classes.ends}>
        <Recipient {...parcel} />
        {parcel.trackingNo && (
          <div>
            <small>{parcel.carrier ?? t('cargoCode')}</small>
            <Barcode value={parcel.trackingNo} />
          </div>
        )}
      </div>
      <Lines lines={summedBySku(parcel.lines)} />
    </article>
  );
}

export function Label(parcel: Parcel) {
  const lines = summedBySku(parcel.lines);
  return (
    <article className={classes.label}>
      <div className={classes.ends}>
        <div>
          <small>{t('sender')}</small>
          <strong>{parcel.sender}</strong>
        </div>
        <strong>{parcel.carrier}</strong>
      </div>
      <Recipient {...parcel} />
      <div>
        <small>{t(parcel.trackingNo ? 'cargoCode' : 'order')}</small>
        <Barcode value={parcel.trackingNo ?? parcel.number} />
      </div>
      <div>
        <div className={classes.ends}>
          <b>{t('orderNamed', { number: parcel.number })}</b>
          {parcel.platform && sourceOf(parcel)}
        </div>
        {lines.slice(0, LINES_ON_A_LABEL).map(({ sku, qty }) => (
          <div key={sku}>
            {qty} × {sku}
          </div>
        ))}
        {lines.length > LINES_ON_A_LABEL && t('moreLines', { count: lines.length - LINES_ON_A_LABEL })}
      </div>
    </article>
  );
}
