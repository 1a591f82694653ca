export { cancelUnits } from './cancel.ts';
export { type MarketplaceSale, openMarketplaceOrder } from './marketplace.ts';
export { addTrackingEvents, flagOrder, moveForward, setTracking } from './moves.ts';
export { changeOrder, loadOrder, type Order, withOrder } from './order.ts';
export { rejectReturn, requestReturn, returnableQty } from './returns.ts';
export { releaseWaitingOrders, waitingTotals } from './waiting.ts';
