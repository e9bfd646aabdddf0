import { registerApp } from './src/register-app';
import { createServices } from './src/platform/create-services';
import { getApiUrl } from './src/platform/get-api-url';

registerApp(createServices(getApiUrl()));
