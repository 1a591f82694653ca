export { callControl } from './control-client.ts';
export { type DemoProduct, demoProducts } from './demo/catalog.ts';
export { drawProduct, drawReceipt } from './demo/pictures.ts';
export { startSandbox } from './server.ts';
export { ControlError, type SimulatedListing, type SimulatedOrder } from './simulator.ts';
export { buyerNumber } from './taxonomy.ts';
