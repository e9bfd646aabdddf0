import { createServices } from '@planner/mobile/src/platform/create-services';
import { registerApp } from '@planner/mobile/src/register-app';
import { createDevReceiptFactory, createFakePurchaseStore } from './create-fake-purchase-store';
import { getDevApiUrl } from './get-dev-api-url';

const services = createServices(getDevApiUrl());
const purchaseStore =
  services.purchaseStore && createFakePurchaseStore(createDevReceiptFactory(services.apiUrl));

registerApp({ ...services, purchaseStore });
