import { type } from 'arktype';
import { type Request, Router } from 'express';
import { priceText, readControlBody } from '../../control.ts';
import { toKurus, toLira, toLiraText } from '../common/money.ts';
import { type Gate, readBody } from './gate.ts';
import { listedProduct, type Seller, type State } from './state.ts';

const question = type({ barcodes: '0 < string[] <= 10' });
const rivalOffer = type({ price: 'number > 0 | string.numeric | null', wins: 'boolean = false' });

export function buyboxRoutes(state: State, gate: Gate, catchUp: (seller: Seller) => void): Router {
  /** Best first. At an equal price the rival leads, then whoever listed first. */
  function ranking(barcode: string): { price: bigint; seller?: Seller }[] {
    const offers = [...(state.sellersOfBarcode.get(barcode) ?? [])].flatMap((seller) => {
      catchUp(seller);
      const product = listedProduct(seller, barcode);
      return product && product.stock > 0 ? [{ seller, price: product.salePrice, wins: false }] : [];
    });
    const rival = state.rivals.get(barcode);
    return [...(rival ? [rival] : []), ...offers].sort(
      (a, b) => Number(b.wins) - Number(a.wins) || Number(a.price - b.price),
    );
  }

  function information(seller: Seller, req: Request) {
    const buyboxInfo = readBody(question, req).barcodes.flatMap((barcode) => {
      const offers = ranking(barcode);
      const buyboxOrder = offers.findIndex((offer) => offer.seller === seller) + 1;
      if (buyboxOrder === 0) return [];
      const [buyboxPrice, secondBuyboxPrice = null, thirdBuyboxPrice = null] = offers.map(({ price }) => toLira(price));
      const hasMultipleSeller = offers.length > 1;
      return { barcode, buyboxOrder, buyboxPrice, hasMultipleSeller, secondBuyboxPrice, thirdBuyboxPrice };
    });
    return { buyboxInfo };
  }

  return Router().post(
    '/product/sellers/:sellerId/products/buybox-information',
    gate.seller('productWrite', information),
  );
}

export function rivalControl({ rivals }: State): Router {
  return Router()
    .get('/rivals', (_req, res) => {
      res.json({
        items: [...rivals].map(([barcode, { price, wins }]) => ({ barcode, price: toLiraText(price), wins })),
      });
    })
    .put('/rivals/:barcode', (req, res) => {
      const { price, wins } = readControlBody(rivalOffer, req.body);
      if (price === null) rivals.delete(req.params.barcode);
      else rivals.set(req.params.barcode, { price: toKurus(readControlBody(priceText, Number(price))), wins });
      res.json({});
    });
}
