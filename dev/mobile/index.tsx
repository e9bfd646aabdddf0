import { createServices } from '@planner/mobile/src/platform/create-services';
import { registerApp } from '@planner/mobile/src/register-app';
import { getDevApiUrl } from './get-dev-api-url';

registerApp(createServices(getDevApiUrl()));
