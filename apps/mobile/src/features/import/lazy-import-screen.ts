// A native bundle is not split. The router evaluates a route's modules when the route is first opened.
export { ImportScreen as LazyImportScreen } from './import-screen';
